import { listCaseActions, type CaseAction, type ModerationCase } from '@cortile/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { DecisionSheet } from './DecisionSheet';

export function CaseActions({ moderationCase }: Readonly<{ moderationCase: ModerationCase }>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [selectedAction, setSelectedAction] = useState<CaseAction | null>(null);
  return (
    <>
      <Row gap={8} wrap>
        {listCaseActions(moderationCase).map((action) => (
          <View key={action} style={{ flexGrow: 1 }}>
            <Button
              variant={
                action === 'hide' && moderationCase.status === 'open' ? 'filled' : 'outlined'
              }
              label={t(`moderation.actions.${action}.label`)}
              disabled={!isOnline}
              onPress={() => setSelectedAction(action)}
            />
          </View>
        ))}
      </Row>
      {selectedAction && (
        <DecisionSheet
          moderationCase={moderationCase}
          action={selectedAction}
          onClose={() => setSelectedAction(null)}
        />
      )}
    </>
  );
}
