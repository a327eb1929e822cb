import AxeBuilder from '@axe-core/playwright';
import { buildCommentDocument } from '../../dev/seed/builders/post';
import { createThread, getMessage, openThread } from '../support/chat';
import { seedPost } from '../support/feed';
import { createStudent, db, expect, test } from '../support/fixtures';
import { createListing } from '../support/housing';
import { decideCase, openQueue, sendReport, waitUntilEvicted } from '../support/moderation';
import { confirmDialog, getButton, getField, getText, waitUntilStored } from '../support/page';

test('a scam warning leads to a report, a suspension, an appeal and its reversal', async ({
  openStudent,
}) => {
  const owner = await openStudent('Robert');
  const description = 'Send the deposit by Western Union.';
  const listingId = await createListing(owner.id, { title: 'Studio by the park', description });
  const { page } = await openStudent('Elena', { role: 'moderator' });
  await page.goto(`/listings/${listingId}`);
  const warning = page.getByRole('note').filter({ hasText: 'This looks like a common scam' });
  await expect(warning).toContainText('MoneyGram');

  await getButton(warning, 'Report').click();
  await getField(page, 'Note (optional)').fill('Same photos elsewhere');
  await confirmDialog(page, 'Send report');
  await expect(getText(page, 'Choose a reason.')).toBeVisible();
  await confirmDialog(page, 'Close');
  await getButton(warning, 'Report').click();
  await sendReport(page, 'Scam');
  await confirmDialog(page, 'Done');
  await getButton(warning, 'Report').click();
  await expect(getText(page, 'You have already reported this')).toBeVisible();
  await confirmDialog(page, 'Block Robert');
  await getButton(page, 'Go back').click();

  await openQueue(page);
  await page.getByRole('link', { name: 'Studio by the park' }).click();
  await expect(getText(page, 'Same photos elsewhere')).toBeVisible();
  await decideCase(page, 'Suspend user');
  await getButton(page, 'Back').click();
  for (const name of ['Decided', 'Suspensions']) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('link', { name: 'Studio by the park' })).toContainText('Suspended');
  }

  await expect(getText(owner.page, 'Your account is suspended')).toBeVisible();
  await expect(getText(owner.page, 'Reason: Scam')).toBeVisible();
  await expect(getButton(owner.page, 'Delete account')).toBeVisible();
  const { violations } = await new AxeBuilder({ page: owner.page })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
  await getField(owner.page, 'Why is this a mistake?').fill('Someone else used my phone.');
  await getButton(owner.page, 'Send appeal').click();
  await expect(getText(owner.page, 'Appeal sent')).toBeVisible();

  await page.getByRole('link', { name: /Appeal.*Studio by the park/ }).click();
  await decideCase(page, 'Unsuspend');
  await expect(owner.page.getByRole('tablist')).toBeVisible();
  await owner.page.goto(`/listings/${listingId}`);
  await getButton(owner.page, 'See why or appeal').click();
  await expect(getText(owner.page, 'Hidden by a moderator')).toBeVisible();
  await owner.page.goto('/moderation');
  await expect(getText(owner.page, 'Only moderators can open the queue.')).toBeVisible();
});

test('posts, comments and profiles can be reported, and a blocked user leaves the thread', async ({
  openStudent,
}) => {
  const { page } = await openStudent('Anna');
  const author = await createStudent('Bruno');
  const commenter = await createStudent('Carla');
  const postId = await seedPost(author.id);
  await createListing(author.id, { title: 'Room with a view' });
  await db
    .doc(`posts/${postId}/comments/first`)
    .set(buildCommentDocument(postId, commenter.id, { text: 'Cheap essays here' }));
  await page.goto(`/posts/${postId}`);
  await waitUntilStored(page, 'Cheap essays here');

  await getButton(page, 'Comment options').click();
  await confirmDialog(page, 'Report');
  await sendReport(page, 'Spam');
  await confirmDialog(page, 'Block Carla');
  await expect(getText(page, 'Cheap essays here')).toBeHidden();
  await waitUntilEvicted(page, 'Cheap essays here');
  await getButton(page, 'Post options').click();
  await confirmDialog(page, 'Report');
  await sendReport(page, 'Offensive');
  await confirmDialog(page, 'Done');

  await page.getByRole('link', { name: 'Bruno' }).click();
  await expect(page.getByRole('link', { name: 'Room with a view' })).toBeVisible();
  await getButton(page, 'Report').click();
  await sendReport(page, 'Other');
  await confirmDialog(page, 'Done');
  await getButton(page, 'Message').click();
  await expect(getField(page, 'Message')).toBeVisible();
  await expect
    .poll(async () =>
      (await db.collection('moderationCases').get()).docs.map((document) =>
        document.get('targetType'),
      ),
    )
    .toEqual(['comment', 'post', 'user']);
});

test('a deleted user’s message can be reported, and Block is not offered', async ({
  openStudent,
}) => {
  const { page, ...anna } = await openStudent('Anna');
  const sender = await createStudent('Robert');
  await createThread(anna, sender, [[sender.id, 'Pay me first']]);
  await db.doc(`users/${sender.id}`).set({ status: 'deleted' });
  await db.doc(`profiles/${sender.id}`).delete();
  await page.reload();
  await openThread(page, 'Deleted user');
  await getButton(getMessage(page, 'Pay me first'), 'Message options').click();
  await confirmDialog(page, 'Report');
  await sendReport(page, 'Scam');
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Block' })).toBeHidden();
});
