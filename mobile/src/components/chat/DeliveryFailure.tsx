import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMessageActions } from '../../hooks/chat/useMessageActions';
import type { DeliveryFailure as Failure, ThreadMessage } from '../../types/chat';
import { getFailureMessage } from '../../utils/chat/messageText';
import { Notice } from '../ui/Notice';

type Props = Readonly<{ message: ThreadMessage; failure: Failure }>;

export function DeliveryFailure({ message, failure }: Props) {
  const { t } = useTranslation();
  const actions = useMessageActions(message, ['retry', 'discard']);
  return (
    <View role="alert">
      <Notice
        icon="alert-circle"
        title={t('chat.notSent')}
        message={getFailureMessage(failure)}
        actions={actions}
      />
    </View>
  );
}
