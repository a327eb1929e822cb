import { seedPost } from '../support/feed';
import { createStudent, db, expect, test } from '../support/fixtures';
import { confirmDialog, getButton, getField, getText, openTab } from '../support/page';

test('after changing university, the hub is closed but own posts can be deleted', async ({
  openStudent,
}) => {
  const { page, id } = await openStudent('Anna', { verified: true });
  const classmate = await createStudent('Bruno', { verified: true });
  const ownPostId = await seedPost(id, { kind: 'hub', text: 'My question' });
  const otherPostId = await seedPost(classmate.id, { kind: 'hub', text: 'Study group' });
  await openTab(page, 'Hub');
  await expect(getText(page, 'Study group')).toBeVisible();

  await page.goto('/settings/profile');
  await page.getByRole('button', { name: /^University/ }).click();
  await page.getByRole('radio', { name: /^Luiss/i }).click();
  await getButton(page, 'Save').click();
  await confirmDialog(page, 'Change university');
  await openTab(page, 'Profile');
  await expect(page.getByRole('tab', { name: 'Hub' })).toBeHidden();

  await page.getByRole('radio', { name: 'Posts' }).click();
  await page.getByRole('link', { name: 'Sapienza My question' }).click();
  await expect(page.getByRole('heading', { name: 'Board post' })).toBeVisible();
  await expect(getText(page, 'You’re no longer in this hub')).toBeVisible();
  await expect(getField(page, 'Add a comment')).toBeHidden();
  await getButton(page, 'Post options').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'Delete this post?')).toBeVisible();
  await confirmDialog(page, 'Delete');
  await expect(getText(page, 'No posts yet')).toBeVisible();
  await expect.poll(async () => (await db.doc(`posts/${ownPostId}`).get()).exists).toBe(false);

  await page.goto(`/posts/${otherPostId}`);
  await expect(getText(page, 'This post is no longer available')).toBeVisible();
});
