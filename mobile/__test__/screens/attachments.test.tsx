import { readFileSync } from 'node:fs';
import path from 'node:path';
import { act, fireEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { backend, readStoredFile, setUpApp, waitForRecords } from './support/app';
import { openThread } from './support/chat';
import { pressBack } from './support/device';
import { audioSession, requestRecordingPermissionsAsync } from './support/fakes/audio';
import {
  failUploads,
  listAttachmentFiles,
  restoreUploads,
  writeCacheFile,
} from './support/fakes/fileSystem';
import { setPickerResult } from './support/fakes/imagePicker';
import {
  answerDialog,
  findControl,
  findLabelledElement,
  findText,
  pressControl,
  pressControls,
  waitUntil,
} from './support/user';

const ATTACH_LABEL = 'Add a photo or video';
const VIDEO_BYTES = readFileSync(path.join(__dirname, '../../../e2e/chat/fixtures/2-seconds.mp4'));

setUpApp();

function fireTouch(element, eventName, pageX) {
  fireEvent(element, eventName, {
    currentTarget: { measure() {} },
    nativeEvent: { pageX, pageY: 800 },
    persist() {},
  });
}

async function recordAudio(durationMillis) {
  await waitUntil(() => expect(audioSession.recorder.isRecording).toBe(true));
  audioSession.recorder.durationMillis = durationMillis;
}

async function holdMicrophone(durationMillis) {
  const button = await findControl('Record a voice note');
  fireTouch(button, 'responderGrant', 350);
  await findText('Slide to cancel');
  await recordAudio(durationMillis);
  return button;
}

/** Waits until the app listens to the player, which it does in an effect after the first render. */
async function findVideoPlayer() {
  const { player } = (await findLabelledElement('Native video player')).props;
  await waitUntil(() => expect(player.listenerCount('statusChange')).toBe(1));
  return player;
}

describe('photos and videos', () => {
  test('a photo is sent once its upload gets through, and leaves no local copy', async () => {
    const { messagesPath } = await openThread();
    setPickerResult('library');
    const startUpload = failUploads();
    await pressControls(ATTACH_LABEL, 'Choose photos');
    await waitUntil(() => expect(startUpload).toHaveBeenCalled());
    restoreUploads();
    await findText(/Sent$/);
    const [{ mediaUrl }] = await waitForRecords(messagesPath, [{ type: 'photo' }]);
    expect(JSON.parse(readStoredFile(mediaUrl))).toEqual({ width: 2048, height: 1536 });
    await waitUntil(() => expect(listAttachmentFiles()).toEqual([]));

    await pressControl('Open photo');
    await findControl('Close');
    await pressBack();
    await findControl('Open photo');
  });

  test('a recorded video plays from a signed URL, and offers Retry after a player error', async () => {
    const { messagesPath } = await openThread();
    setPickerResult('camera', [{ uri: writeCacheFile(VIDEO_BYTES), duration: 2040 }]);
    await pressControls(ATTACH_LABEL, 'Record a video');
    await waitForRecords(messagesPath, [{ type: 'video', durationSec: 2 }]);
    await waitUntil(() => expect(listAttachmentFiles()).toEqual([]));

    await pressControl('Play video, 0:02');
    const failingPlayer = await findVideoPlayer();
    act(() => failingPlayer.emitStatus('error'));
    await pressControl('Retry');
    const player = await findVideoPlayer();
    for (const status of ['readyToPlay', 'loading', 'readyToPlay'])
      act(() => player.emitStatus(status));
    expect(player.play).toHaveBeenCalledTimes(1);
    expect((await (await fetch(player.uri)).arrayBuffer()).byteLength).toBe(VIDEO_BYTES.length);
  });

  test('a video that is too long, too large or corrupt is refused with the cause', async () => {
    const { messagesPath } = await openThread();
    for (const [content, duration, expectedMessage] of [
      [VIDEO_BYTES, null, /^We can’t read that video/],
      [VIDEO_BYTES, 61_000, /The limit is 60 seconds/],
      ['corrupt', 2000, /^We can’t read that video/],
      [new Uint8Array(51 * 2 ** 20), 2000, /The limit is 50 MB/],
    ]) {
      setPickerResult('library', [{ uri: writeCacheFile(content), duration }]);
      await pressControls(ATTACH_LABEL, 'Choose a video');
      await findText(expectedMessage);
    }
    expect(await backend.listRecords(messagesPath)).toEqual([]);
  });
});

describe('voice notes', () => {
  test('holding records, releasing sends, and the note plays, pauses and ends', async () => {
    const { messagesPath } = await openThread();
    fireTouch(await holdMicrophone(8200), 'responderRelease', 350);
    await waitForRecords(messagesPath, [{ type: 'voice', durationSec: 8 }]);
    await waitUntil(() => expect(listAttachmentFiles()).toEqual([]));

    await pressControl('Play voice note');
    await findControl('Pause voice note');
    const { mode, player } = audioSession;
    expect(mode).toEqual({ allowsRecording: false, playsInSilentMode: true });
    expect(await (await fetch(player.uri)).text()).toBe('8200 ms of audio');
    act(() => player.emitStatus({ currentTime: 3 }));
    await findText('0:03');
    await pressControl('Pause voice note');
    expect(player.status.playing).toBe(false);
    await pressControl('Play voice note');
    expect(player.status).toEqual({ playing: true, currentTime: 3 });
    act(() => player.emitStatus({ playing: false, didJustFinish: true }));
    await findText('0:08');
  });

  test('sliding left cancels, and a tap records until Send', async () => {
    const { messagesPath } = await openThread();
    const button = await holdMicrophone(9000);
    fireTouch(button, 'responderMove', 200);
    fireTouch(button, 'responderRelease', 200);
    await waitUntil(() => expect(audioSession.recorder.isRecording).toBe(false));

    await pressControl('Record a voice note');
    await recordAudio(120_000);
    await findText('2-minute limit reached');
    await pressControl('Send voice note');
    await waitForRecords(messagesPath, [{ type: 'voice', durationSec: 120 }]);
  });

  test('a denied microphone links to system settings', async () => {
    await openThread();
    requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await pressControl('Record a voice note');
    await answerDialog(/^Cortile needs the microphone/, 'Open settings');
    await waitUntil(() => expect(Linking.openSettings).toHaveBeenCalled());
    await findLabelledElement('Message');
  });
});
