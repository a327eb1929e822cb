import { createConversation } from '../../dev/seed/builders/conversation';
import { completeProfileSetup, signIn } from '../support/auth';
import { getMessage, openThread } from '../support/chat';
import { db, expect, test } from '../support/fixtures';
import { createListing } from '../support/housing';
import { fetchPublicFile, uploadPublicPhoto } from '../support/media';
import { getButton, getField, getText } from '../support/page';

const TITLE = 'Sunny room with a desk';

test('deleting the account signs out, removes the listings and frees the email for a fresh setup', async ({
  openStudent,
}) => {
  const { page, ...anna } = await openStudent('Anna');
  const photo = await uploadPublicPhoto(anna.id);
  const contextId = await createListing(anna.id, { title: TITLE, photos: [photo] });
  const bruno = await openStudent('Bruno');
  await expect(bruno.page.getByRole('link', { name: TITLE })).toBeVisible();
  await createConversation(db, bruno.id, { contextType: 'listing', contextId }, [
    [anna.id, 'Come on Friday'],
  ]);

  await page.goto('/settings');
  await getButton(page, 'Delete account').click();
  await getField(page, 'Type DELETE to confirm').fill('DELET');
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
  await expect(getField(page, 'Email')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage })))
    .not.toContain(anna.id);
  await expect.poll(async () => (await fetchPublicFile(photo)).status).toBe(404);

  await bruno.page.reload();
  await expect(getText(bruno.page, 'No places match')).toBeVisible();
  await openThread(bruno.page, 'Deleted user');
  await expect(getMessage(bruno.page, 'Come on Friday')).toBeVisible();
  await expect(getField(bruno.page, 'Message')).toBeHidden();

  await signIn(page, anna.email);
  await expect(getField(page, 'Display name')).toHaveValue('');
  await completeProfileSetup(page, 'Annalisa');
  await expect(getText(page, 'No places match')).toBeVisible();
});
