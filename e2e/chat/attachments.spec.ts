import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_VIDEO_BYTES } from '@cortile/domain';
import sharp from 'sharp';
import { setMediaFaults } from '../../dev/fakes/remoteObjectStore';
import {
  attachFiles,
  createThread,
  fetchMessages,
  getMessage,
  openThread,
  sendText,
} from '../support/chat';
import { createStudent, db, expect, test } from '../support/fixtures';
import { createPhotoFile, expectLoadedImage } from '../support/media';
import { getButton, getField, getText } from '../support/page';

const SHORT_VIDEO = path.join(__dirname, 'fixtures/2-seconds.mp4');
const LONG_VIDEO = path.join(__dirname, 'fixtures/61-seconds.mp4');
const SHORT_VIDEO_LOCATION = '+41.9028+012.4964';

async function fetchSourceBytes(element) {
  return Buffer.from(await (await fetch(await element.getAttribute('src'))).arrayBuffer());
}

/** Holds the microphone button until a second or more is recorded. */
async function holdRecordButton(page) {
  await getButton(page, 'Record a voice note').hover();
  await page.mouse.down();
  await expect(getText(page, 'Slide to cancel')).toBeVisible();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
}

test('a photo, a video and a voice note reach the other member', async ({ openStudent }) => {
  const anna = await openStudent('Anna', {}, { permissions: ['microphone'] });
  const bruno = await openStudent('Bruno');
  const conversationId = await createThread(anna, bruno);
  const viewer = bruno.page.getByRole('dialog');
  await openThread(anna.page, 'Bruno');

  await test.step('the photo opens full screen, without its GPS tags', async () => {
    await attachFiles(anna.page, 'Choose photos', [await createPhotoFile()]);
    await openThread(bruno.page, /Anna.*Photo/);
    await expectLoadedImage(getButton(bruno.page, 'Open photo'));
    await getButton(bruno.page, 'Open photo').click();
    await expectLoadedImage(viewer);
    const { width, exif } = await sharp(await fetchSourceBytes(viewer.locator('img'))).metadata();
    expect({ width, exif }).toEqual({ width: 800, exif: undefined });
    await getButton(viewer, 'Close').click();
  });

  await test.step('the video plays, without its location', async () => {
    await attachFiles(anna.page, 'Choose a video', SHORT_VIDEO);
    await getButton(bruno.page, 'Play video, 0:02').click();
    await expect(viewer.locator('video')).toHaveJSProperty('ended', true);
    const bytes = await fetchSourceBytes(viewer.locator('video'));
    expect(bytes.includes(SHORT_VIDEO_LOCATION)).toBe(false);
    await getButton(viewer, 'Close').click();
  });

  await test.step('sliding cancels a recording, and releasing sends it', async () => {
    await holdRecordButton(anna.page);
    await anna.page.mouse.move(150, 810, { steps: 5 });
    await anna.page.mouse.up();
    await expect(getField(anna.page, 'Message')).toBeVisible();
    await holdRecordButton(anna.page);
    await expect(anna.page.getByRole('timer')).not.toHaveText(/0:0[0-3]/);
    await anna.page.mouse.up();

    const progress = bruno.page.getByRole('progressbar', { name: 'Playback progress' });
    const hasAdvanced = bruno.page.waitForFunction(
      (bar) => bar.ariaValueNow > 0,
      await progress.elementHandle(),
    );
    await getButton(bruno.page, 'Play voice note').click();
    await hasAdvanced;
    await expect(progress).toHaveAttribute('aria-valuenow', '0');
  });

  await test.step('two taps also record and send', async () => {
    await getButton(anna.page, 'Record a voice note').press('Enter');
    await expect(anna.page.getByRole('timer')).not.toHaveText('0:00');
    await getButton(anna.page, 'Send voice note').click();
    await expect(getButton(bruno.page, 'Play voice note')).toHaveCount(2);
  });

  const types = (await fetchMessages(conversationId)).map(({ type }) => type);
  expect(types).toEqual(['photo', 'video', 'voice', 'voice']);
});

test('a bad video is refused before upload, and a failed upload can be retried', async ({
  openStudent,
}, testInfo) => {
  const { page, ...anna } = await openStudent('Anna');
  const conversationId = await createThread(anna, await createStudent('Bruno'));
  await openThread(page, 'Bruno');

  const largeVideo = testInfo.outputPath('large.mp4');
  await writeFile(largeVideo, Buffer.alloc(MAX_VIDEO_BYTES + 1));
  for (const [file, expectedMessage] of [
    [LONG_VIDEO, 'The limit is 60 seconds.'],
    [largeVideo, 'The limit is 50 MB.'],
    [
      { name: 'a.mp4', mimeType: 'video/mp4', buffer: Buffer.from('corrupt') },
      'We can’t read that video.',
    ],
  ]) {
    await attachFiles(page, 'Choose a video', file);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  }
  expect((await db.collection('uploads').get()).size).toBe(0);

  await setMediaFaults({ failureCount: 100, delayMs: 1000 });
  await attachFiles(page, 'Choose a video', SHORT_VIDEO);
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await sendText(page, 'Here is the room');
  await expect(getMessage(page, 'Video')).toContainText('Failed', { timeout: 90_000 });
  await expect(getMessage(page, 'Here is the room')).toContainText('Waiting');
  await expect(getButton(page, 'Discard')).toBeVisible();

  await setMediaFaults({});
  await getButton(page, 'Retry').click();
  await expect(getMessage(page, 'Here is the room')).toContainText('Sent');
  expect(await fetchMessages(conversationId)).toMatchObject([{ type: 'video' }, { type: 'text' }]);
});
