import { useTranslation } from 'react-i18next';
import type { ReadOnlyReason } from '../../hooks/chat/useReadOnlyReason';
import { useBlock } from '../../hooks/moderation/useSafetyActions';
import { Notice } from '../ui/Notice';

type Props = Readonly<{ reason: ReadOnlyReason; otherMemberId: string }>;

export function ReadOnlyNotice({ reason, otherMemberId }: Props) {
  const { t } = useTranslation();
  const { action } = useBlock(otherMemberId);
  return (
    <Notice
      icon="lock-closed-outline"
      variant="neutral"
      title={t('chat.readOnly.title')}
      message={t(`chat.readOnly.${reason}`)}
      actions={reason === 'blocked' ? [action] : undefined}
    />
  );
}
