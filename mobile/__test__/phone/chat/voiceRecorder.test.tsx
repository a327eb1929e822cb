import { act, renderHook } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import { useRecordingTimer, useVoiceRecorder } from '../../../src/hooks/chat/useVoiceRecorder';
import { VOICE_RECORDING_OPTIONS } from '../../../src/services/media/voiceRecording';
import { useConfirmationStore } from '../../../src/stores/confirmationStore';

// The package has no stand-in for its native module; its presets are the real ones.
jest.mock('expo-audio', () => ({
  ...jest.requireActual('../../../../node_modules/expo-audio/src/RecordingConstants'),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
  useAudioRecorderState: (recorder) => recorder.getStatus(),
}));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('../../../src/hooks/chat/useVoicePlayback', () => ({
  useVoicePlayback: () => ({ setSuspended: jest.fn() }),
}));

function renderRecorder({ durationMillis = 3200, granted = true } = {}) {
  const recorder = {
    uri: 'file:///recording.m4a',
    getStatus: () => ({ durationMillis, isRecording: true }),
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    pause: jest.fn(),
    stop: jest.fn(),
  };
  Audio.useAudioRecorder.mockReturnValue(recorder);
  Audio.requestRecordingPermissionsAsync.mockResolvedValue({ granted });
  const onRecorded = jest.fn();
  return { recorder, onRecorded, ...renderHook(() => useVoiceRecorder(onRecorded)) };
}

test('iOS and Android both record AAC in .m4a', () => {
  const { ios, android, ...shared } = VOICE_RECORDING_OPTIONS;
  expect({ ...shared, ...ios }).toMatchObject({
    extension: '.m4a',
    outputFormat: Audio.IOSOutputFormat.MPEG4AAC,
  });
  expect({ ...shared, ...android }).toMatchObject({
    extension: '.m4a',
    outputFormat: 'mpeg4',
    audioEncoder: 'aac',
  });
});

test.each([
  [200, []],
  [3200, [3]],
  [120_900, [120]],
])(
  'a recording of %i ms, released before the microphone opened, sends %j',
  async (durationMillis, expected) => {
    const { result, recorder, onRecorded } = renderRecorder({ durationMillis });
    await act(() => {
      result.current.startRecording('hold');
      return result.current.finishRecording();
    });
    expect(onRecorded.mock.calls.map(([{ durationSec }]) => durationSec)).toEqual(expected);
    expect(recorder.stop).toHaveBeenCalledTimes(1);
    expect(Audio.setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
  },
);

test.each([
  [119_900, 0],
  [120_000, 1],
])('at %i ms the recording has been paused %i times', (durationMillis, expected) => {
  const { recorder } = renderRecorder({ durationMillis });
  renderHook(() => useRecordingTimer(recorder));
  expect(recorder.pause).toHaveBeenCalledTimes(expected);
});

test('leaving the thread closes the microphone and sends nothing', async () => {
  const { result, recorder, onRecorded, unmount } = renderRecorder();
  await act(async () => result.current.startRecording('tap'));
  await act(async () => unmount());
  expect(recorder.stop).toHaveBeenCalledTimes(1);
  expect(onRecorded).not.toHaveBeenCalled();
});

test('a denied microphone explains why and links to settings', async () => {
  const { result, recorder } = renderRecorder({ granted: false });
  await act(async () => result.current.startRecording('hold'));
  expect(useConfirmationStore.getState().current).toMatchObject({
    message: expect.stringContaining('needs the microphone'),
    confirmLabel: 'Open settings',
  });
  expect(result.current.mode).toBeNull();
  expect(recorder.record).not.toHaveBeenCalled();
});
