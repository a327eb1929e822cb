import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../stores/confirmationStore';
import type { ThreadMessage } from '../../types/chat';
import type { MenuAction } from '../../types/ui';
import { getTypedText } from '../../utils/chat/messageText';
import { toReportTarget } from '../../utils/chat/reportTarget';
import { showErrorToast, showToast } from '../../utils/toast';
import { useReportAction } from '../moderation/useSafetyActions';
import { useOutbox } from './useOutbox';

/** Retry and Discard, as far as they apply to the message's status. */
export function useDeliveryActions({ id, status }: ThreadMessage): MenuAction[] {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const retry: MenuAction = {
    icon: 'refresh',
    label: t('common.retry'),
    onPress: () => outbox.retryMessage(id),
  };
  const discard: MenuAction = {
    icon: 'trash-outline',
    label: t('common.discard'),
    onPress: async () => {
      const isConfirmed = await requestConfirmation({
        title: t('chat.discardTitle'),
        message: t('chat.discardMessage'),
        confirmLabel: t('common.discard'),
      });
      if (isConfirmed) outbox.removeMessages([id]);
    },
  };
  if (status === 'failed') return [retry, discard];
  return status === 'sending' || status === 'waiting' ? [discard] : [];
}

/** The entries of a message's menu. A message without any has no menu. */
export function useMessageActions(message: ThreadMessage): MenuAction[] {
  const { t } = useTranslation();
  const { content, status } = message;
  const reportAction = useReportAction(toReportTarget(message));
  const text = getTypedText(content);
  const actions: MenuAction[] = [];
  if (text) {
    actions.push({
      icon: 'copy-outline',
      label: t('chat.copy'),
      onPress: () => setStringAsync(text).then(() => showToast(t('chat.copied')), showErrorToast),
    });
  }
  const isTombstone = content.type === 'hidden' || content.type === 'removed';
  if (status === 'received' && !isTombstone) actions.push(reportAction);
  return [...actions, ...useDeliveryActions(message)];
}
