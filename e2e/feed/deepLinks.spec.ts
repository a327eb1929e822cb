import { completeProfileSetup, fetchLatestCode, getCodeField, signIn } from '../support/auth';
import { requestUniversityCode, seedPost } from '../support/feed';
import { createStudent, db, expect, test } from '../support/fixtures';
import { createListing } from '../support/housing';
import { createItem, openItem } from '../support/market';
import { getButton, getText, openTab } from '../support/page';

const DEVICE_OPTIONS = { permissions: ['clipboard-read', 'clipboard-write'] };
const UNIVERSITY_EMAIL = 'verdi.789@studenti.uniroma1.it';

async function copyLink(page) {
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  const previousText = await readClipboard();
  await getButton(page, 'Share').click();
  await getButton(page, 'Copy link').click();
  await expect.poll(readClipboard).not.toBe(previousText);
  return readClipboard();
}

test('links to a listing, an item and a hub post open through sign-in', async ({
  openStudent,
  openDevice,
}) => {
  const { page: ownerPage, id } = await openStudent('Anna', { verified: true }, DEVICE_OPTIONS);
  const listingId = await createListing(id);
  const itemId = await createItem(id);
  await seedPost(id, { kind: 'hub', text: 'Study group' });
  await ownerPage.goto(`/listings/${listingId}`);
  const listingLink = await copyLink(ownerPage);
  await getButton(ownerPage, 'Back').click();
  await openTab(ownerPage, 'Hub');
  const hubPostLink = await copyLink(ownerPage);
  await openItem(ownerPage);
  const itemLink = await copyLink(ownerPage);

  const returningPage = await openDevice();
  await signIn(returningPage, (await createStudent('Bruno')).email, listingLink);
  await expect(getButton(returningPage, 'Message poster')).toBeVisible();

  const page = await openDevice();
  await test.step('the link survives Profile setup, and the item can be a favorite', async () => {
    await signIn(page, `${itemId.toLowerCase()}@example.com`, itemLink);
    await completeProfileSetup(page, 'Carla');
    await getButton(page, 'Add to favourites').click();
    await expect.poll(async () => (await db.collectionGroup('favorites').get()).size).toBe(1);
    await page.goto('/saved?section=items');
    await expect(page.getByRole('link', { name: 'Desk lamp' })).toBeVisible();
  });

  await test.step('a hub post is locked until the user verifies', async () => {
    await page.goto(hubPostLink);
    await getButton(page, 'Verify').click();
    await requestUniversityCode(page, UNIVERSITY_EMAIL);
    await getCodeField(page).fill(await fetchLatestCode(UNIVERSITY_EMAIL));
    await expect(getText(page, 'You’re verified')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getText(page, 'Study group')).toBeVisible();
  });

  await test.step('a link to a deleted record says so', async () => {
    await db.doc(`marketItems/${itemId}`).delete();
    await db.doc(`housingListings/${listingId}`).delete();
    for (const link of [itemLink, listingLink]) {
      await page.goto(link);
      await expect(page.getByText('It may have been removed')).toBeVisible();
    }
  });
});
