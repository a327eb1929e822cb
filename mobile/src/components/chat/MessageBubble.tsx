import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStyles } from '../../styles/chat/MessageBubble.styles';
import type { ThreadMessage } from '../../types/chat';
import { listActionNames } from '../../utils/chat/messageActions';
import { formatMessageStatus, getTypedText } from '../../utils/chat/messageText';
import { toReportTarget } from '../../utils/chat/reportTarget';
import { ScamWarning } from '../scams/ScamWarning';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { ToneScope } from '../ui/ThemeProvider';
import { DeliveryFailure } from './DeliveryFailure';
import { MessageBody } from './MessageBody';
import { MessageMenuButton } from './MessageMenuButton';
import type { MessageSelection } from './MessageOverlay';

type Props = Readonly<{ message: ThreadMessage; onSelect: (selection: MessageSelection) => void }>;

export function MessageBubble({ message, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasMenu = listActionNames(message).length > 0;
  const isOwn = message.status !== 'received';
  const receivedText = isOwn ? null : getTypedText(message.content);
  const handleOpenMenu = hasMenu
    ? () => onSelect({ messageId: message.id, view: 'menu' })
    : undefined;
  return (
    <View role="article" style={styles.message}>
      <View style={[styles.row, isOwn && styles.ownRow]}>
        {/* Not a control for assistive technology, because the body can contain one. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onLongPress={handleOpenMenu}
          style={[
            styles.bubble,
            isOwn ? styles.sent : styles.received,
            message.content.type === 'proposal' && styles.card,
          ]}
        >
          <ToneScope tone={isOwn ? 'primary' : 'default'}>
            <MessageBody
              message={message}
              onPress={() => onSelect({ messageId: message.id, view: 'attachment' })}
              onLongPress={handleOpenMenu}
            />
            {message.status === 'sending' && message.progress !== undefined && (
              <View style={styles.progress}>
                <ProgressBar label={t('media.uploading')} fraction={message.progress} />
              </View>
            )}
            <AppText variant="caption" color="textMuted" align="right">
              {formatMessageStatus(message)}
            </AppText>
          </ToneScope>
        </Pressable>
        {handleOpenMenu && <MessageMenuButton onPress={handleOpenMenu} />}
      </View>
      {message.failure && <DeliveryFailure message={message} failure={message.failure} />}
      {!!receivedText && <ScamWarning text={receivedText} target={toReportTarget(message)} />}
    </View>
  );
}
