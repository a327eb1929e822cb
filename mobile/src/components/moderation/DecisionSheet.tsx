import { isSanction, type CaseAction, type ModerationCase } from '@cortile/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecideCase } from '../../hooks/moderation/useCases';
import { getReasonOptions } from '../../utils/moderation/caseText';
import { showToast } from '../../utils/toast';
import { AppText } from '../ui/AppText';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { SheetError } from './SheetError';

type Props = Readonly<{ moderationCase: ModerationCase; action: CaseAction; onClose: () => void }>;

export function DecisionSheet({ moderationCase, action, onClose }: Props) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(moderationCase.reason);
  const { mutate, error, isPending } = useDecideCase(() => {
    onClose();
    showToast(t(`moderation.actions.${action}.done`));
  });
  const label = t(`moderation.actions.${action}.label`);
  const reasonLabel = t('moderation.case.statedReason');
  return (
    <Sheet title={label} onClose={onClose}>
      <AppText color="textMuted">{t(`moderation.actions.${action}.message`)}</AppText>
      {isSanction(action) && (
        <Field label={reasonLabel}>
          <ChipGroup
            label={reasonLabel}
            options={getReasonOptions()}
            value={reason}
            onChange={setReason}
          />
        </Field>
      )}
      <SheetError error={error} />
      <SubmitButton
        label={label}
        isLoading={isPending}
        onPress={() => mutate({ caseId: moderationCase.id, action, reason })}
      />
    </Sheet>
  );
}
