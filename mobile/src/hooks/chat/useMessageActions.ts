import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../stores/confirmationStore';
import type { ThreadMessage } from '../../types/chat';
import type { MenuAction } from '../../types/ui';
import type { MessageActionName } from '../../utils/chat/messageActions';
import { getTypedText } from '../../utils/chat/messageText';
import { toReportTarget } from '../../utils/chat/reportTarget';
import { showErrorToast, showToast } from '../../utils/toast';
import { useReportAction } from '../moderation/useSafetyActions';
import { useOutbox } from './useOutbox';

export function useMessageActions(
  message: ThreadMessage,
  names: MessageActionName[],
): MenuAction[] {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const reportAction = useReportAction(toReportTarget(message));

  function copyText() {
    const text = getTypedText(message.content) ?? '';
    return setStringAsync(text).then(() => showToast(t('chat.copied')), showErrorToast);
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('chat.discardTitle'),
      message: t('chat.discardMessage'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) outbox.removeMessages([message.id]);
  }

  const actions: Record<MessageActionName, MenuAction> = {
    copy: { icon: 'copy-outline', label: t('chat.copy'), onPress: copyText },
    report: reportAction,
    retry: {
      icon: 'refresh',
      label: t('common.retry'),
      onPress: () => outbox.retryMessage(message.id),
    },
    discard: { icon: 'trash-outline', label: t('common.discard'), onPress: confirmDiscard },
  };
  return names.map((name) => actions[name]);
}
