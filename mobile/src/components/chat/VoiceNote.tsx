import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useVoicePlayback } from '../../hooks/chat/useVoicePlayback';
import { useStyles } from '../../styles/chat/VoiceNote.styles';
import { useTheme } from '../../styles/theme';
import type { AttachmentSource } from '../../types/chat';
import { formatDuration } from '../../utils/chat/messageText';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Props = Readonly<{ messageId: string; voice: AttachmentSource & { durationSec: number } }>;

export function VoiceNote({ messageId, voice }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { playback, loadingMessageId, isSuspended, togglePlayback } = useVoicePlayback();
  const current = playback?.messageId === messageId ? playback : null;
  const percent = Math.min(
    100,
    Math.round((100 * (current?.positionSec ?? 0)) / voice.durationSec),
  );
  return (
    <Row style={styles.note}>
      <Touchable
        aria-label={t(current?.isPlaying ? 'chat.voice.pause' : 'chat.voice.play')}
        disabled={isSuspended}
        onPress={() => togglePlayback(messageId, voice)}
        style={styles.button}
      >
        {loadingMessageId === messageId ? (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        ) : (
          <Icon name={current?.isPlaying ? 'pause' : 'play'} color="accentText" />
        )}
      </Touchable>
      <Column
        role="progressbar"
        aria-label={t('chat.voice.position')}
        aria-valuenow={percent}
        grow
        style={styles.track}
      >
        <Column grow style={[styles.fill, { width: `${percent}%` }]} />
      </Column>
      <AppText style={styles.time}>
        {formatDuration(current?.positionSec ?? voice.durationSec)}
      </AppText>
    </Row>
  );
}
