import { DAY_MS, MAX_FAVORITE_COUNT, PAGE_SIZE, SAVED_SEARCH_IDS } from '@cortile/domain';
import {
  buildHousingCriteria,
  buildSavedSearchDocument,
} from '../../dev/seed/builders/savedSearch';
import { createStudent, db, expect, test } from '../support/fixtures';
import { createListing } from '../support/housing';
import { createItem } from '../support/market';
import { uploadPublicPhoto } from '../support/media';
import {
  confirmDialog,
  getButton,
  getText,
  openTab,
  restartOffline,
  waitUntilStored,
} from '../support/page';

const ADD_LABEL = 'Add to favourites';
const REMOVE_LABEL = 'Remove from favourites';

const getLink = (page, name) => page.getByRole('link', { name });
const getChip = (page, name) => page.getByRole('radio', { name, exact: true });
const getCardButton = (page, title, name) => getButton(getLink(page, title).locator('..'), name);
const getSearchField = (page) => page.getByPlaceholder('Search books, bikes, tech…');

/** The Firestore SDK parses each message of its listen stream as JSON. */
function countDeliveredDocuments() {
  const parseJson = JSON.parse;
  window.deliveredDocumentCount = 0;
  JSON.parse = (text, reviver) => {
    window.deliveredDocumentCount += String(text).split('"documentChange"').length - 1;
    return parseJson(text, reviver);
  };
}

test('favorites survive rapid taps, follow their targets and show offline', async ({
  openStudent,
}) => {
  const bruno = await createStudent('Bruno');
  const roomId = await createListing(bruno.id, { title: 'Sunny room' });
  const atticId = await createListing(bruno.id, { title: 'Attic studio' });
  const lampId = await createItem(bruno.id, { title: 'Desk lamp' });
  await createItem(bruno.id, { title: 'Moka pot' });
  const { page, id } = await openStudent('Anna');
  const favorites = db.doc(`users/${id}/favorites/listing`);

  await getCardButton(page, 'Sunny room', ADD_LABEL).click({ clickCount: 5 });
  await getCardButton(page, 'Attic studio', ADD_LABEL).click();
  await expect(getButton(page, REMOVE_LABEL)).toHaveCount(2);
  await expect
    .poll(async () => (await favorites.get()).get('targetIds')?.sort())
    .toEqual([roomId, atticId].sort());

  await openTab(page, 'Market');
  await getCardButton(page, 'Moka pot', ADD_LABEL).click();
  await openTab(page, 'Profile');
  await getButton(page, 'Saved').click();
  await expect(getChip(page, 'Searches')).toBeVisible();
  await getChip(page, 'Items').click();
  await getCardButton(page, 'Moka pot', REMOVE_LABEL).click();
  await expect(getText(page, 'No saved items')).toBeVisible();
  await getButton(page, 'Browse the market').click();
  await getCardButton(page, 'Desk lamp', ADD_LABEL).click();
  await waitUntilStored(page, String.raw`[\"${lampId}\"]`);

  await db.doc(`housingListings/${roomId}`).update({ status: 'taken' });
  await db.doc(`housingListings/${atticId}`).delete();
  await page.goto('/saved');
  await expect(getLink(page, 'Sunny room')).toContainText('Taken');
  await expect(getLink(page, 'Attic studio')).toHaveCount(0);
  await getLink(page, 'Sunny room').click();
  await expect(getText(page, 'This place has been taken.')).toBeVisible();
  await expect(getButton(page, REMOVE_LABEL)).toBeVisible();

  await waitUntilStored(page, 'taken');
  await restartOffline(page, '/saved');
  await expect(getText(page, 'Offline')).toBeVisible();
  await getCardButton(page, 'Sunny room', REMOVE_LABEL).click();
  await expect(page.getByRole('alert').filter({ hasText: 'We can’t reach Cortile' })).toBeVisible();
  await expect(getCardButton(page, 'Sunny room', REMOVE_LABEL)).toBeVisible();
  await getChip(page, 'Items').click();
  await expect(getLink(page, 'Desk lamp')).toBeVisible();
});

test('a saved search notifies of a new match, reopens and is deleted', async ({ openStudent }) => {
  const bruno = await createStudent('Bruno');
  const { page } = await openStudent('Anna');
  await getChip(page, 'Flat').click();
  await getButton(page, 'Save search').click();
  await expect(getButton(page, 'Manage')).toBeVisible();
  await getChip(page, 'All').click();
  await openTab(page, 'Market');
  await getSearchField(page).fill('Bici');
  await getButton(page, 'Save search').click();
  await expect(getButton(page, 'Manage')).toBeVisible();
  await getSearchField(page).clear();

  await createListing(bruno.id, { title: 'Sunny room' });
  const flatId = await createListing(bruno.id, { title: 'Attic studio', type: 'flat' });
  await createItem(bruno.id, { title: 'City bike', category: 'bikes' });
  await getButton(page, 'Notifications, 2 unread').click();
  await expect(getLink(page, 'City bike')).toBeVisible();
  await getLink(page, 'Attic studio').click();
  await expect(page).toHaveURL(`/listings/${flatId}`);

  await page.goto('/saved?section=searches');
  await getLink(page, '“Bici” in Rome').click();
  await expect(getSearchField(page)).toHaveValue('Bici');
  await expect(getLink(page, 'City bike')).toBeVisible();
  await getButton(page, 'Manage').click();
  await getLink(page, 'Flats in Rome').click();
  await expect(getChip(page, 'Flat')).toBeChecked();
  await expect(getLink(page, 'Attic studio')).toBeVisible();

  await getButton(page, 'Manage').click();
  await getButton(page, 'Delete search: Flats in Rome').click();
  await confirmDialog(page, 'Delete');
  await expect(getLink(page, 'Flats in Rome')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Save search')).toBeVisible();
});

test('a Housing page reads at most 25 documents with the most favorites and searches', async ({
  openStudent,
}) => {
  const bruno = await createStudent('Bruno');
  const { page, id } = await openStudent('Anna');
  await page.addInitScript(countDeliveredDocuments);
  await page.goto('/chats');
  const photos = [await uploadPublicPhoto(bruno.id)];
  const targetIds = Array.from({ length: MAX_FAVORITE_COUNT }, (_, index) => `listing-${index}`);
  for (let index = 0; index <= PAGE_SIZE; index++) {
    // One a day, which keeps the owner under the rate limit.
    const createdAt = Date.now() - index * DAY_MS;
    targetIds[index] = await createListing(bruno.id, { photos, createdAt });
  }
  await db.doc(`users/${id}/favorites/listing`).set({ targetIds });
  for (const [minPrice, searchId] of SAVED_SEARCH_IDS.entries()) {
    const search = buildSavedSearchDocument(buildHousingCriteria({ type: 'room', minPrice }));
    await db.doc(`users/${id}/savedSearches/${searchId}`).set(search);
  }

  async function expectOnePageRead() {
    await expect(getButton(page, REMOVE_LABEL).first()).toBeVisible();
    const documentCount = await page.evaluate(() => window.deliveredDocumentCount);
    expect(documentCount).toBeGreaterThanOrEqual(PAGE_SIZE);
    expect(documentCount).toBeLessThanOrEqual(25);
    await page.evaluate(() => (window.deliveredDocumentCount = 0));
  }
  await openTab(page, 'Housing');
  await expectOnePageRead();
  await getChip(page, 'Room').click();
  await expect(getButton(page, 'Manage')).toBeVisible();
  await expectOnePageRead();
});
