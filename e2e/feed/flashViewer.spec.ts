import { HOUR_MS, PAGE_SIZE } from '@cortile/domain';
import { buildCommentDocument } from '../../dev/seed/builders/post';
import { getFlashTile, seedPost } from '../support/feed';
import { db, expect, test } from '../support/fixtures';
import { confirmDialog, getButton, getField, getText, openTab } from '../support/page';

test('a draft becomes a Flash, the viewer steps to the next one, and its comments page', async ({
  openStudent,
}) => {
  const { page, id } = await openStudent('Anna');
  const postId = await seedPost(id, {
    kind: 'flash',
    text: 'Older note',
    createdAt: Date.now() - HOUR_MS,
  });
  // One at a time: the emulator starts a process for each concurrent trigger.
  for (let index = 0; index <= PAGE_SIZE; index++) {
    const comment = buildCommentDocument(postId, id, { text: `Reply ${index}` });
    await db.collection(`posts/${postId}/comments`).add(comment);
    await expect
      .poll(async () => (await db.doc(`posts/${postId}`).get()).get('commentCount'), {
        intervals: [100],
      })
      .toBe(index + 1);
  }

  await openTab(page, 'Feed');
  await getButton(page, 'New post').click();
  await getField(page, 'Caption (optional)').fill('Newer note');
  await page.getByRole('radio', { name: 'Flash' }).click();
  await getButton(page, 'Post Flash').click();
  await getFlashTile(page, 'Newer note').click();
  await getButton(page, 'Next Flash').click();
  await expect(getText(page, 'Older note')).toBeVisible();
  await expect(getButton(page, 'Next Flash')).toBeDisabled();

  await getButton(page, `Comment, ${PAGE_SIZE + 1} comments`).click();
  await expect(getText(page, 'Reply 1')).toBeVisible();
  await expect(getText(page, 'Reply 0')).toBeHidden();
  await getButton(page, 'Show earlier comments').click();
  await expect(getText(page, 'Reply 0')).toBeVisible();
  await getField(page, 'Add a comment').fill('Last reply');
  await getButton(page, 'Send comment').click();
  await expect(getField(page, 'Add a comment')).toHaveValue('');
  await expect(getText(page, 'Last reply')).toBeInViewport();

  await getField(page, 'Add a comment').fill('Unsent');
  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Discard');
  await expect(getButton(page, 'Previous Flash')).toBeEnabled();
});
