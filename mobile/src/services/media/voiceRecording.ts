import { RecordingPresets, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import type { AudioRecorder, RecordingOptions } from 'expo-audio';

/** Mono AAC in .m4a. The low-quality preset records AMR on Android, which iOS cannot play. */
export const VOICE_RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  web: { mimeType: 'audio/mp4', bitsPerSecond: 64_000 },
};

/** While recording is allowed, iOS plays through the earpiece. */
export function setAudioMode(mode: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({ allowsRecording: mode === 'recording', playsInSilentMode: true });
}

/** Asks for the permission at this point of use. Resolves to false when it is denied. */
export async function startRecorder(recorder: AudioRecorder): Promise<boolean> {
  if (!(await requestRecordingPermissionsAsync()).granted) return false;
  await setAudioMode('recording');
  await recorder.prepareToRecordAsync();
  recorder.record();
  return true;
}

export async function stopRecorder(recorder: AudioRecorder) {
  try {
    const { durationMillis } = recorder.getStatus();
    await recorder.stop();
    return { uri: recorder.uri, durationMs: durationMillis };
  } finally {
    await setAudioMode('playback');
  }
}
