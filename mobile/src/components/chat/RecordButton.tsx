import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import type { VoiceRecorder } from '../../hooks/chat/useVoiceRecorder';
import { useStyles } from '../../styles/chat/Composer.styles';
import { IconButton } from '../ui/IconButton';

const HOLD_DELAY_MS = 250;
const CANCEL_DISTANCE = 80;
// The press lasts wherever the finger moves on the screen.
const PRESS_RETENTION_OFFSET = 2000;

/** Hold to record and slide left to cancel, or tap to start and tap again to send. */
export function RecordButton({ voiceRecorder }: Readonly<{ voiceRecorder: VoiceRecorder }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const holdStartX = useRef(0);
  const { mode, startRecording, finishRecording, cancelRecording } = voiceRecorder;

  function handleHold({ nativeEvent }: GestureResponderEvent) {
    holdStartX.current = nativeEvent.pageX;
    if (mode === 'tap') void finishRecording();
    else startRecording('hold');
  }

  function handleMove({ nativeEvent }: GestureResponderEvent) {
    const distance = holdStartX.current - nativeEvent.pageX;
    if (mode === 'hold' && distance > CANCEL_DISTANCE) cancelRecording();
  }

  function handleRelease() {
    if (mode === 'hold') void finishRecording();
  }

  return (
    <IconButton
      icon={mode === 'tap' ? 'send' : 'mic'}
      variant="filled"
      label={t(mode === 'tap' ? 'chat.voice.send' : 'chat.voice.record')}
      delayLongPress={HOLD_DELAY_MS}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      cancelable={false}
      onPress={mode ? finishRecording : () => startRecording('tap')}
      onLongPress={handleHold}
      onPressMove={handleMove}
      onPressOut={handleRelease}
      style={mode === 'hold' && styles.heldButton}
    />
  );
}
