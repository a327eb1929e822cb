import { buildReportTarget } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useArrangeAction } from '../../hooks/chat/useMeetingActions';
import type { ReadOnlyReason } from '../../hooks/chat/useReadOnlyReason';
import { useSafetyActions } from '../../hooks/moderation/useSafetyActions';
import { UserSummary } from '../profile/UserSummary';
import { BackButton } from '../ui/BackButton';
import { Column, Row } from '../ui/Flex';
import { HeaderBar } from '../ui/HeaderBar';
import { MenuButton } from '../ui/MenuButton';

type Props = Readonly<{ otherMemberId: string; readOnlyReason: ReadOnlyReason | null }>;

export function ThreadHeader({ otherMemberId, readOnlyReason }: Props) {
  const { t } = useTranslation();
  const arrangeAction = useArrangeAction();
  const safetyActions = useSafetyActions(buildReportTarget('user', otherMemberId, otherMemberId));
  return (
    <HeaderBar>
      <Row gap={8}>
        <BackButton />
        <Column grow>
          <UserSummary userId={otherMemberId} />
        </Column>
        {readOnlyReason !== 'deleted' && (
          <MenuButton
            label={t('chat.threadOptions')}
            actions={readOnlyReason ? safetyActions : [arrangeAction, ...safetyActions]}
          />
        )}
      </Row>
    </HeaderBar>
  );
}
