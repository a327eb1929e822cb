import type { Message } from '@cortile/domain';
import { View } from 'react-native';
import { useUserId } from '../../hooks/auth/useUserId';
import { useStyles } from '../../styles/chat/MessageBubble.styles';
import { formatTimestamp } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { ToneScope } from '../ui/ThemeProvider';

export function MessageBubble({ message }: Readonly<{ message: Message }>) {
  const styles = useStyles();
  const isOwn = message.senderId === useUserId();
  return (
    <View style={[styles.bubble, isOwn ? styles.sent : styles.received]}>
      <ToneScope tone={isOwn ? 'primary' : 'default'}>
        <AppText selectable>{message.type === 'text' && message.text}</AppText>
        <AppText variant="caption" color="textMuted" align="right">
          {formatTimestamp(message.createdAt)}
        </AppText>
      </ToneScope>
    </View>
  );
}
