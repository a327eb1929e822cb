import { createThread, openThread } from '../support/chat';
import { getFlashTile, seedPost } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { waitUntilEvicted } from '../support/moderation';
import {
  confirmDialog,
  getButton,
  getField,
  getText,
  openTab,
  waitUntilStored,
} from '../support/page';

test('after A blocks B, B cannot message A and neither sees the other’s posts', async ({
  openStudent,
}) => {
  const anna = await openStudent('Anna');
  const bruno = await openStudent('Bruno');
  const postId = await seedPost(anna.id, { text: 'Sunset at the Pincio' });
  await seedPost(anna.id, { kind: 'flash', text: 'Pizza at eight?' });
  await seedPost(bruno.id, { text: 'Library day' });
  await createThread(bruno, anna, [[bruno.id, 'Hello again']]);
  await openTab(bruno.page, 'Feed');
  await expect(getFlashTile(bruno.page, 'Pizza at eight?')).toBeVisible();
  await expect(getText(bruno.page, 'Sunset at the Pincio')).toBeVisible();
  await waitUntilStored(bruno.page, 'Sunset at the Pincio');
  await waitUntilStored(bruno.page, 'Pizza at eight?');

  await openTab(anna.page, 'Feed');
  await anna.page.getByRole('link', { name: 'Bruno' }).click();
  await getButton(anna.page, 'Block').click();
  await confirmDialog(anna.page, 'Block');
  await expect(getText(anna.page, 'You blocked Bruno')).toBeVisible();
  await getButton(anna.page, 'Back').click();
  await expect(getText(anna.page, 'Sunset at the Pincio')).toBeVisible();
  await expect(getText(anna.page, 'Library day')).toBeHidden();

  await expect(getText(bruno.page, 'Sunset at the Pincio')).toBeHidden();
  await expect(getFlashTile(bruno.page, 'Pizza at eight?')).toBeHidden();
  await expect(getText(bruno.page, 'Library day')).toBeVisible();
  await waitUntilEvicted(bruno.page, /Sunset at the Pincio|Pizza at eight/);
  // This makes the listener deliver Anna's Flash again.
  await seedPost(bruno.id, { kind: 'flash', text: 'Coffee at ten?' });
  await waitUntilStored(bruno.page, 'Coffee at ten?');
  await waitUntilEvicted(bruno.page, 'Pizza at eight?');
  await bruno.page.goto(`/posts/${postId}`);
  await getButton(bruno.page, 'Go back').click();
  await openThread(bruno.page, 'Anna');
  await expect(getText(bruno.page, 'This chat is read-only')).toBeVisible();
  await expect(getField(bruno.page, 'Message')).toBeHidden();

  await openTab(anna.page, 'Profile');
  await getButton(anna.page, 'Settings').click();
  await getButton(anna.page, 'Blocked users').click();
  await getButton(anna.page.getByRole('article').filter({ hasText: 'Bruno' }), 'Unblock').click();
  await expect(getText(anna.page, 'You haven’t blocked anyone')).toBeVisible();
  await expect(getField(bruno.page, 'Message')).toBeVisible();
  await getButton(anna.page, 'Back').click();
  await getButton(anna.page, 'Back').click();
  await openTab(anna.page, 'Feed');
  await expect(getText(anna.page, 'Library day')).toBeVisible();
});
