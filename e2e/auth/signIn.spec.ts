import { setClockOffset } from '../../dev/fakes/offsetClock';
import {
  completeProfileSetup,
  fetchLatestCode,
  getCodeField,
  requestCode,
  signIn,
} from '../support/auth';
import { createStudent, db, expect, test } from '../support/fixtures';
import { createListing } from '../support/housing';
import { chooseFiles, createPhotoFile, fetchImageMetadata } from '../support/media';
import {
  confirmDialog,
  getButton,
  getField,
  getText,
  openTab,
  waitUntilStored,
} from '../support/page';

test('each sign-in error shows inline', async ({ openDevice }) => {
  const page = await openDevice();
  await page.goto('/');
  await getField(page, 'Email').fill('not an address');
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('Enter one email address');

  await page.context().setOffline(true);
  await expect(getButton(page, 'Send code')).toBeDisabled();
  await page.context().setOffline(false);

  await requestCode(page, ' Test.User@Example.COM ');
  await expect(getButton(page, /^Resend in/)).toBeDisabled();
  const code = await fetchLatestCode('test.user@example.com');
  await getCodeField(page).fill(code === '000000' ? '000001' : '000000');
  for (const remainingCount of [4, 3, 2, 1]) {
    await expect(page.getByRole('alert')).toContainText(
      `That code is wrong. ${remainingCount} attempt`,
    );
    await getButton(page, 'Sign in').click();
  }
  await expect(page.getByRole('alert')).toContainText('Too many attempts');

  setClockOffset(16 * 60_000);
  await getCodeField(page).fill(code);
  await expect(page.getByRole('alert')).toContainText('This code has expired');
});

test('a deep link survives sign-in and Profile setup, and the avatar loses its GPS tags', async ({
  openDevice,
}) => {
  const listingId = await createListing((await createStudent('Anna')).id);
  const page = await openDevice();
  await signIn(page, 'linked@example.com', `/listings/${listingId}`);
  await getButton(page, 'Add a photo').click();
  await chooseFiles(page, [await createPhotoFile()]);
  await completeProfileSetup(page, 'Bruno');
  await expect(getButton(page, 'Message poster')).toBeVisible();

  const { docs } = await db.collection('profiles').where('displayName', '==', 'Bruno').get();
  const { width, exif } = await fetchImageMetadata(docs[0].get('avatarUrl'));
  expect({ width, exif }).toEqual({ width: 800, exif: undefined });
});

test('a wrong link says so', async ({ openStudent }) => {
  const { page } = await openStudent('Anna');
  await page.goto('/listings/missing');
  await expect(getText(page, 'This listing is gone')).toBeVisible();
  await page.goto('/no/such/page');
  await getButton(page, 'Go to Housing').click();
  await expect(getText(page, 'No places match')).toBeVisible();
});

test('a test login takes one tap, and Edit profile asks before losing changes', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await page.goto('/');
  await getButton(page, 'Verified student').click();
  await openTab(page, 'Profile');
  const verifiedBadge = page.getByRole('img', { name: 'Verified university email' });
  await expect(verifiedBadge).toBeVisible();

  await getButton(page, 'Edit profile').click();
  await getField(page, 'Display name').fill('{{name}} <img src=x>');
  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Cancel');
  await getButton(page, /^University:/).click();
  await page.getByRole('radio', { name: 'Not enrolled yet' }).click();
  await getButton(page, 'Save').click();
  await confirmDialog(page, 'Change university');

  await expect(getText(page, '{{name}} <img src=x>')).toBeVisible();
  await expect(verifiedBadge).toBeHidden();
});

test('preferences outlast sign-out, and account data does not', async ({ openStudent }) => {
  const { page, id } = await openStudent('Anna');
  await waitUntilStored(page, 'Anna');
  await openTab(page, 'Profile');
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await expect.poll(async () => (await db.doc(`users/${id}`).get()).get('locale')).toBe('it');
  await getButton(page, 'Esci').click();
  await confirmDialog(page, 'Esci');
  await expect(getButton(page, 'Invia il codice')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage })))
    .not.toContain(id);

  await page.reload();
  await expect(getButton(page, 'Invia il codice')).toBeVisible();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(23, 15, 17)');
});
