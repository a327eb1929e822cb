import { completeProfileSetup, signIn } from '../support/auth';
import { expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/page';

test('a new address signs in, completes setup and finds Housing empty', async ({ openDevice }) => {
  const page = await openDevice();
  await signIn(page, 'new.student@example.com');
  await completeProfileSetup(page, 'Anna');

  await expect(getText(page, 'No places match')).toBeVisible();
  await expect(getButton(page, 'Post a place')).toBeVisible();

  await page.reload();
  await expect(getText(page, 'No places match')).toBeVisible();
});
