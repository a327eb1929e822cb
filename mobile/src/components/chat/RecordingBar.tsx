import { MAX_VOICE_DURATION_SEC } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useRecordingTimer, type VoiceRecorder } from '../../hooks/chat/useVoiceRecorder';
import { useStyles } from '../../styles/chat/Composer.styles';
import { formatDuration } from '../../utils/chat/messageText';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

export function RecordingBar({ voiceRecorder }: Readonly<{ voiceRecorder: VoiceRecorder }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { recorder, mode, cancelRecording } = voiceRecorder;
  const { elapsedSec, isAtLimit, isRecording } = useRecordingTimer(recorder);

  function getHint(): string {
    if (isAtLimit) return t('chat.voice.limitReached', { minutes: MAX_VOICE_DURATION_SEC / 60 });
    if (mode === 'hold') return t('chat.voice.slideToCancel');
    return isRecording ? t('chat.voice.recording') : '';
  }

  return (
    <>
      {mode === 'tap' && (
        <IconButton
          icon="trash-outline"
          variant="muted"
          label={t('chat.voice.cancel')}
          onPress={cancelRecording}
        />
      )}
      <Row gap={8} style={styles.recordingStatus}>
        <Icon name="ellipse" size={12} color={isRecording ? 'error' : 'outline'} />
        <AppText role="timer" variant="bodyBold" style={styles.timer}>
          {formatDuration(elapsedSec)}
        </AppText>
        <Row grow justify="flex-end" aria-live="polite">
          {mode === 'hold' && <Icon name="chevron-back" size={16} color="textMuted" />}
          <AppText variant="caption" color="textMuted" align="right">
            {getHint()}
          </AppText>
        </Row>
      </Row>
    </>
  );
}
