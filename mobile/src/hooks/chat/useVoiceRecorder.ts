import { MAX_VOICE_DURATION_SEC, SECOND_MS } from '@cortile/domain';
import { useAudioRecorder, useAudioRecorderState, type AudioRecorder } from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  startRecorder,
  stopRecorder,
  VOICE_RECORDING_OPTIONS,
} from '../../services/media/voiceRecording';
import type { Recording } from '../../types/chat';
import { showToast } from '../../utils/toast';
import { explainDeniedPermission } from '../media/explainDeniedPermission';
import { useVoicePlayback } from './useVoicePlayback';

/** `hold` records until the finger lifts, and `tap` until Send or Cancel is pressed. */
type RecordingMode = 'hold' | 'tap';

const MIN_DURATION_MS = 500;
const POLL_INTERVAL_MS = 200;

export function useVoiceRecorder(onRecorded: (recording: Recording) => void) {
  const { t } = useTranslation();
  const recorder = useAudioRecorder(VOICE_RECORDING_OPTIONS);
  const { setSuspended } = useVoicePlayback();
  const [mode, setMode] = useState<RecordingMode | null>(null);
  // The finger can lift before the microphone opens, and press again before it closes.
  const startTask = useRef<Promise<boolean>>(null);
  const stopTask = useRef<Promise<unknown>>(null);

  async function endRecording() {
    const task = startTask.current;
    if (!task) return null;
    startTask.current = null;
    setMode(null);
    setSuspended(false);
    const result = task.then((hasStarted) => (hasStarted ? stopRecorder(recorder) : null));
    stopTask.current = Promise.allSettled([result]);
    return result;
  }

  function cancelRecording(): void {
    // The audio is unwanted, so a failure to finalize its file loses nothing.
    void Promise.allSettled([endRecording()]);
  }

  function showFailure(): undefined {
    showToast(t('chat.voice.failed'), 'error');
  }

  async function openMicrophone(): Promise<boolean> {
    await stopTask.current;
    const isGranted = await startRecorder(recorder).catch(showFailure);
    if (isGranted) return true;
    cancelRecording();
    if (isGranted === false) void explainDeniedPermission('microphone');
    return false;
  }

  const handleUnmount = useEffectEvent(cancelRecording);
  useEffect(() => () => handleUnmount(), []);

  return {
    recorder,
    mode,
    cancelRecording,
    startRecording: (nextMode: RecordingMode) => {
      if (startTask.current) return;
      setSuspended(true);
      setMode(nextMode);
      startTask.current = openMicrophone();
    },
    finishRecording: async () => {
      const result = await endRecording().catch(showFailure);
      if (!result) return;
      const { uri, durationMs } = result;
      const durationSec = Math.min(MAX_VOICE_DURATION_SEC, Math.round(durationMs / SECOND_MS));
      if (uri && durationMs >= MIN_DURATION_MS) onRecorded({ uri, durationSec });
      else showToast(t('chat.voice.tooShort'), 'error');
    },
  };
}

export type VoiceRecorder = ReturnType<typeof useVoiceRecorder>;

/** Pauses at the duration limit, or under another screen, and leaves sending to the user. */
export function useRecordingTimer(recorder: AudioRecorder) {
  const { durationMillis, isRecording } = useAudioRecorderState(recorder, POLL_INTERVAL_MS);
  const isFocused = useIsFocused();
  const elapsedSec = Math.min(MAX_VOICE_DURATION_SEC, durationMillis / SECOND_MS);
  const isAtLimit = elapsedSec === MAX_VOICE_DURATION_SEC;
  const shouldPause = isRecording && (isAtLimit || !isFocused);
  useEffect(() => {
    if (shouldPause) recorder.pause();
  }, [shouldPause, recorder]);
  return { elapsedSec, isAtLimit, isRecording };
}
