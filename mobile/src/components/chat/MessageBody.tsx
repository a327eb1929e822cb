import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../styles/chat/MessageBody.styles';
import type { ThreadMessage } from '../../types/chat';
import { formatDuration } from '../../utils/chat/messageText';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { MessagePhoto } from './MessagePhoto';
import { VoiceNote } from './VoiceNote';

type Props = Readonly<{ message: ThreadMessage; onPress: () => void; onLongPress?: () => void }>;

/** The part of a bubble that depends on the message's type. */
export function MessageBody({ message: { id, content }, ...pressHandlers }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  switch (content.type) {
    case 'text':
      return <AppText>{content.text}</AppText>;
    case 'photo':
      return (
        <Touchable
          aria-label={t('chat.openPhoto')}
          {...pressHandlers}
          // The viewer shows uploaded photos only.
          onPress={'mediaUrl' in content ? pressHandlers.onPress : undefined}
          style={[styles.tile, { aspectRatio: content.aspectRatio }]}
        >
          <MessagePhoto key={id} source={content} />
        </Touchable>
      );
    case 'video': {
      const duration = formatDuration(content.durationSec);
      return (
        <Touchable
          aria-label={t('chat.playVideo', { duration })}
          {...pressHandlers}
          style={[styles.tile, styles.video]}
        >
          <View style={styles.playIcon}>
            <Icon name="play" size={26} color="onAction" />
          </View>
          <AppText variant="label">{`${t('chat.types.video')} · ${duration}`}</AppText>
        </Touchable>
      );
    }
    case 'voice':
      return <VoiceNote messageId={id} voice={content} />;
  }
}
