import { setMediaFaults } from '../../dev/fakes/remoteObjectStore';
import { signIn } from '../support/auth';
import { db, expect, test } from '../support/fixtures';
import { fetchOnlyListing, fillListingEditor, saveListing } from '../support/housing';
import {
  createPhotoFile,
  expectLoadedImage,
  fetchImageMetadata,
  fetchPublicFile,
} from '../support/media';
import {
  confirmDialog,
  getButton,
  getField,
  getText,
  openTab,
  waitUntilStored,
} from '../support/page';

const TITLE = '<img src=x> {{title}} $t(common.save)';

test('photos are upright, bounded, never enlarged, free of EXIF, and can be reordered', async ({
  openStudent,
}) => {
  const { page } = await openStudent('Anna');
  const files = [
    await createPhotoFile({ width: 4032, height: 3024, orientation: 6 }),
    await createPhotoFile({ width: 640, height: 480, variant: 1 }),
    { name: 'corrupt.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') },
  ];
  await fillListingEditor(page, { title: TITLE, files });
  await expect(page.getByRole('alert')).toContainText('We can’t read that file');
  await getButton(page, 'Photo 2 of 2').click();
  await getButton(page, 'Make it the cover').click();
  await saveListing(page);

  const { photos } = await fetchOnlyListing();
  const images = await Promise.all(
    [...photos, photos[1].replace('.jpg', '.thumb.jpg')].map(fetchImageMetadata),
  );
  expect(images.map(({ width, height, exif }) => [width, height, exif])).toEqual([
    [640, 480, undefined],
    [1536, 2048, undefined],
    [480, 640, undefined],
  ]);
});

test('bad input and a failed upload save nothing and lose nothing', async ({ openStudent }) => {
  const { page } = await openStudent('Anna');
  await setMediaFaults({ failureCount: 1 });
  await fillListingEditor(page, { title: TITLE, price: '12,5,0' });
  await page.getByRole('radio', { name: 'Takeover' }).click();
  await expect(getText(page, /The upload failed/)).toBeVisible();
  await getField(page, 'Flatmates').click();
  await expect(getButton(page, 'Retry upload')).not.toBeInViewport();
  await getButton(page, 'Save').click();
  await expect(getText(page, /That isn’t an amount/)).toBeVisible();
  await expect(getText(page, 'A takeover needs an end date.')).toBeVisible();
  await expect(getButton(page, 'Retry upload')).toBeInViewport({ ratio: 1 });
  expect((await db.collection('housingListings').get()).size).toBe(0);

  await page.getByRole('radio', { name: 'Flat' }).click();
  await expect(getText(page, 'A takeover needs an end date.')).toBeHidden();
  await getField(page, 'Price per month').fill('1.200');
  await getButton(page, 'Retry upload').click();
  await saveListing(page);
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  expect(await fetchOnlyListing()).toMatchObject({ title: TITLE, priceMonthly: 1200 });
});

test('a pending upload delays no error, and a save that outlives the editor closes no other screen', async ({
  openStudent,
}) => {
  const { page } = await openStudent('Anna');
  let resumeUploads;
  const uploadGate = new Promise((resolve) => (resumeUploads = resolve));
  await page.route('**/createMediaUpload', (route) => uploadGate.then(() => route.continue()));
  await fillListingEditor(page, { title: 'Room' });
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await getField(page, 'Flatmates').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Use at least 5 characters.')).toBeInViewport();

  await getField(page, 'Title').fill('Room with a desk');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await expect(getText(page, 'No listings')).toBeVisible();
  resumeUploads();
  await expectLoadedImage(page.getByRole('link', { name: 'Room with a desk' }));
  await expect(page).toHaveURL('/profile');
});

test('a draft survives a restart, cannot be saved offline, and takes its files when discarded', async ({
  openStudent,
}) => {
  const { page } = await openStudent('Anna');
  await fillListingEditor(page, { title: TITLE });
  await waitUntilStored(page, 'memory://');
  await page.reload();
  await expect(getField(page, 'Title')).toHaveValue(TITLE);
  await expectLoadedImage(getButton(page, 'Photo 1 of 1'));
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeHidden();

  await page.context().setOffline(true);
  await expect(getButton(page, 'Save')).toBeDisabled();
  await page.context().setOffline(false);
  await getButton(page, 'Discard draft').click();
  await confirmDialog(page, 'Discard');
  await expect.poll(async () => (await db.collection('uploads').get()).size).toBe(0);
  await getButton(page, 'Post a place').click();
  await expect(getField(page, 'Title')).toHaveValue('');
});

test('a date is the same day in every time zone', async ({ openStudent, openDevice }) => {
  const { page, email } = await openStudent('Anna', {}, { timezoneId: 'Asia/Kolkata' });
  await fillListingEditor(page, { title: TITLE });
  await saveListing(page);
  const { id } = await fetchOnlyListing();
  // The calendar opens on the month of the stored date.
  await db.doc(`housingListings/${id}`).update({ availableFrom: '2027-09-15' });
  await expect(getText(page, /^15 Sept? 2027$/)).toBeVisible();
  await getButton(page, 'Edit').click();
  await getButton(page, /^Available from:/).click();
  await page.getByTestId('react-native-paper-dates-day-2027-8-1').click();
  await saveListing(page);

  const newYorkPage = await openDevice({ timezoneId: 'America/New_York' });
  await signIn(newYorkPage, email, `/listings/${id}`);
  await getButton(newYorkPage, 'Edit').click();
  await getField(newYorkPage, 'Title').fill('Edited in New York');
  await saveListing(newYorkPage);

  const { page: romePage } = await openStudent('Bruno');
  await romePage.getByRole('link', { name: 'Edited in New York' }).click();
  for (const viewerPage of [page, newYorkPage, romePage]) {
    await expect(getText(viewerPage, /^1 Sept? 2027$/)).toBeVisible();
  }
  expect((await fetchOnlyListing()).availableFrom).toBe('2027-09-01');
});

test('the owner marks a listing taken, reopens it with its draft intact, and deletes it', async ({
  openStudent,
}) => {
  const { page } = await openStudent('Anna');
  await fillListingEditor(page, { title: TITLE });
  await saveListing(page);
  const { photos } = await fetchOnlyListing();
  await getButton(page, 'Edit').click();
  await getField(page, 'Description').fill('An unsaved description');
  await getButton(page, 'Back').click();
  await getButton(page, 'Mark taken').click();
  await expect(getButton(page, 'Reopen listing')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'No places match')).toBeVisible();

  await openTab(page, 'Profile');
  await page.getByRole('link', { name: /Taken/ }).click();
  await getButton(page, 'Reopen listing').click();
  await expect(getButton(page, 'Mark taken')).toBeVisible();
  await getButton(page, 'Edit').click();
  await expect(getField(page, 'Description')).toHaveValue('An unsaved description');
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText(TITLE);
  await confirmDialog(page, 'Delete');
  await expect(getText(page, 'No listings')).toBeVisible();
  await expect.poll(async () => (await fetchPublicFile(photos[0])).status).toBe(404);
});
