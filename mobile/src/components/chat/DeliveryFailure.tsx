import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeliveryActions } from '../../hooks/chat/useMessageActions';
import type { ThreadMessage } from '../../types/chat';
import { getFailureMessage } from '../../utils/chat/messageText';
import { Notice } from '../ui/Notice';

export function DeliveryFailure({ message }: Readonly<{ message: ThreadMessage }>) {
  const { t } = useTranslation();
  const actions = useDeliveryActions(message);
  if (!message.failure) return null;
  return (
    <View role="alert">
      <Notice
        icon="alert-circle"
        title={t('chat.notSent')}
        message={getFailureMessage(message.failure)}
        actions={actions}
      />
    </View>
  );
}
