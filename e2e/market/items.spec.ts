import { createStudent, db, expect, test } from '../support/fixtures';
import { confirmAction, createItem } from '../support/market';
import { chooseFiles, createPhotoFile, uploadPublicPhoto } from '../support/media';
import {
  getButton,
  getField,
  getText,
  openTab,
  restartOffline,
  waitUntilStored,
} from '../support/page';

test('a textbook is posted, found by ISBN, sold and deleted', async ({ openStudent }) => {
  const { page } = await openStudent('Anna');
  const card = page.getByRole('link', { name: 'Fisica generale' });
  await openTab(page, 'Market');
  await expect(getText(page, 'Nothing for sale yet')).toBeVisible();
  await getButton(page, 'Sell an item').click();
  await getField(page, 'Title').fill('Fisica generale');
  await page.getByRole('radio', { name: 'Textbooks' }).click();
  await getField(page, 'ISBN (optional)').fill('978-0-306-40615-8');
  await getField(page, 'Price').fill('12,50');
  await chooseFiles(page, [await createPhotoFile()]);
  await getButton(page, 'Save').click();
  await expect(page.getByText('That isn’t a valid ISBN.')).toBeVisible();
  await getField(page, 'ISBN (optional)').fill('978-0-306-40615-7');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'No offers yet')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(card).toContainText('€12.50');
  await page.getByRole('searchbox').fill('chimica');
  await expect(getText(page, 'No items match')).toBeVisible();
  await page.getByRole('searchbox').fill('9780306406157');
  await card.click();
  await confirmAction(page, 'Mark sold');
  await expect(getText(page, 'Sold')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'No items match')).toBeVisible();

  await openTab(page, 'Profile');
  await page.getByRole('radio', { name: 'Items' }).click();
  await card.click();
  await confirmAction(page, 'Delete');
  await expect(getText(page, 'No items')).toBeVisible();
  await expect.poll(async () => (await db.collection('marketItems').get()).size).toBe(0);
});

test('search, category, price, city and the offline cache', async ({ openStudent }) => {
  const { id: ownerId } = await createStudent('Anna');
  const photos = [await uploadPublicPhoto(ownerId)];
  for (const overrides of [
    { title: 'Probabilità e statistica', category: 'textbooks' },
    { title: 'Old kettle', price: 0 },
    { title: 'Bike in Cassino', city: 'cassino' },
    ...Array.from({ length: 21 }, (_, index) => ({ title: `Chair ${index}` })),
  ]) {
    await createItem(ownerId, { photos, ...overrides });
  }
  const { page } = await openStudent('Bruno');
  const cards = page.getByRole('link');
  const newestCard = cards.filter({ hasText: 'Chair 20' });
  await openTab(page, 'Market');
  await expect(newestCard).toBeInViewport();

  await page.getByRole('searchbox').pressSequentially('stat PROB');
  await expect(cards).toHaveText([/Probabilità e statistica/]);
  await page.getByRole('radio', { name: 'Bikes' }).click();
  await getButton(page, 'Clear filters').click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(newestCard).toBeInViewport();

  await getButton(page, 'City: Rome').click();
  await page.getByRole('radio', { name: 'Cassino' }).click();
  await expect(cards).toHaveText([/Bike in Cassino/]);
  await getButton(page, 'City: Cassino').click();
  await page.getByRole('radio', { name: 'Rome' }).click();
  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Free' }).click();
  await getButton(page, 'Show items').click();
  await expect(cards).toHaveText([/Free.*Old kettle/]);

  await waitUntilStored(page, 'Chair 20');
  await restartOffline(page, '/market');
  await expect(getText(page, 'Offline')).toBeVisible();
  await newestCard.click();
  await expect(getButton(page, 'Make offer')).toBeDisabled();
});
