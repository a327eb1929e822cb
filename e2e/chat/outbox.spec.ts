import { HOUR_MS, MINUTE_MS } from '@cortile/domain';
import { buildPostDocument } from '../../dev/seed/builders/post';
import { fetchLatestCode, getCodeField, requestCode } from '../support/auth';
import {
  attachFiles,
  createThread,
  fetchMessages,
  getMessage,
  listMessageTexts,
  openThread,
  sendText,
} from '../support/chat';
import { createStudent, db, expect, test } from '../support/fixtures';
import { createPhotoFile, expectLoadedImage } from '../support/media';
import {
  confirmDialog,
  getButton,
  getField,
  getText,
  openTab,
  restartOffline,
  waitUntilStored,
} from '../support/page';

async function disconnect(page) {
  await page.context().setOffline(true);
  await expect(getText(page, 'Offline')).toBeVisible();
}

test('messages queued under a slow clock are delivered in order after a restart', async ({
  openStudent,
}) => {
  const { page, ...anna } = await openStudent('Anna');
  const bruno = await createStudent('Bruno');
  const conversationId = await createThread(anna, bruno, [[bruno.id, 'Ciao']]);
  await page.clock.setSystemTime(Date.now() - 5 * MINUTE_MS);
  await openThread(page, 'Bruno');
  await expect(getMessage(page, 'Ciao')).toBeVisible();

  await disconnect(page);
  for (const text of ['1', '2', 'Mistake', '3']) await sendText(page, text);
  await getButton(getMessage(page, 'Mistake'), 'Message options').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByText('Discard this message?')).toBeVisible();
  await confirmDialog(page, 'Discard');
  await expect.poll(() => listMessageTexts(page)).toEqual(['Ciao', '1', '2', '3']);
  await attachFiles(page, 'Choose photos', [
    await createPhotoFile(),
    await createPhotoFile({ width: 900, variant: 1 }),
  ]);
  await expectLoadedImage(getButton(page, 'Open photo'));
  await waitUntilStored(page, String.raw`aspectRatio\":1.5`);

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');
  await expect
    .poll(
      async () =>
        (await fetchMessages(conversationId)).map(({ text, aspectRatio }) => text ?? aspectRatio),
      {
        timeout: 60_000,
      },
    )
    .toEqual(['Ciao', '1', '2', '3', 800 / 600, 900 / 600]);
});

test('a rate limit is explained, and a second tab drops a discarded message', async ({
  openStudent,
}) => {
  const { page: firstTab, ...anna } = await openStudent('Anna');
  const conversationId = await createThread(anna, await createStudent('Bruno'));
  const setRateLimit = (until) =>
    db.doc(`users/${anna.id}`).update({ 'rateLimitedUntil.messages': until });
  await setRateLimit(Date.now() + 30 * MINUTE_MS);
  await openThread(firstTab, 'Bruno');
  for (const text of ['Mistake', 'Ciao']) await sendText(firstTab, text);
  await expect(getMessage(firstTab, 'Mistake')).toContainText(/600 messages.+in \d+ minutes/);
  await expect(getMessage(firstTab, 'Ciao')).toContainText('Waiting');

  // The different delay shows when the second tab's own attempt has ended.
  await setRateLimit(Date.now() + 5 * HOUR_MS);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(`/chats/${conversationId}`);
  await expect(getMessage(secondTab, 'Mistake')).toContainText('in 5 hours');
  await getButton(getMessage(firstTab, 'Mistake'), 'Discard').click();
  await confirmDialog(firstTab, 'Discard');
  await secondTab.waitForFunction(() => !JSON.stringify({ ...localStorage }).includes('Mistake'));
  await firstTab.close();

  await disconnect(secondTab);
  await setRateLimit(0);
  await secondTab.context().setOffline(false);
  await expect(getMessage(secondTab, 'Ciao')).toContainText('Sent');
  await expect(getMessage(secondTab, 'Mistake')).toBeHidden();
  expect(await fetchMessages(conversationId)).toMatchObject([{ text: 'Ciao' }]);
});

test('sign-out warns of unsent messages, and the next account inherits nothing', async ({
  openStudent,
}) => {
  const { page, ...anna } = await openStudent('Anna', { verified: true });
  const bruno = await createStudent('Bruno', { verified: true, universityId: 'roma-tre' });
  await db
    .collection('posts')
    .add(buildPostDocument(anna.id, { kind: 'hub', text: 'Private post' }));
  await openTab(page, 'Hub');
  await expect(getText(page, 'Private post')).toBeVisible();
  await waitUntilStored(page, 'Private post');
  const conversationId = await createThread(anna, bruno, [[anna.id, 'Ciao']]);
  await openThread(page, 'Bruno');
  await disconnect(page);
  await sendText(page, 'Private message');
  await getField(page, 'Message').fill('Private draft');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('link', { name: /You: Private message.*Sending…/ })).toBeVisible();

  // Feed has not loaded yet, so its queries stay pending until the device reconnects.
  await openTab(page, 'Feed');
  await openTab(page, 'Profile');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 message hasn’t been sent yet.');
  await confirmDialog(page, 'Sign out');
  await expect(getField(page, 'Email')).toBeVisible();

  await page.context().setOffline(false);
  await requestCode(page, bruno.email);
  await getCodeField(page).fill(await fetchLatestCode(bruno.email));
  await openThread(page, 'Anna');
  await expect(getField(page, 'Message')).toHaveValue('');
  await sendText(page, 'Hello');
  await expect(getMessage(page, 'Hello')).toContainText('Sent');
  await expect.poll(() => listMessageTexts(page)).toEqual(['Ciao', 'Hello']);
  expect(await fetchMessages(conversationId)).toHaveLength(2);
  await disconnect(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'Hub');
  await expect(page.getByRole('tab', { name: 'Hub', selected: true })).toBeVisible();
  await expect(page.getByText('Private')).toHaveCount(0);
  await restartOffline(page, '/hub');
  await expect(getText(page, 'Offline')).toBeVisible();
  await expect(page.getByText('Private')).toHaveCount(0);
  const storage = await page.evaluate(() => JSON.stringify({ ...localStorage }));
  expect(storage).not.toContain('Private');
  expect(storage).not.toContain(`account/${anna.id}`);
});
