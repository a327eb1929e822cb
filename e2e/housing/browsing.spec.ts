import { createStudent, expect, test } from '../support/fixtures';
import { createListing } from '../support/housing';
import { expectLoadedImage, uploadPublicPhoto } from '../support/media';
import { getButton, getText, restartOffline, waitUntilStored } from '../support/page';

test('city, areas, order and paging', async ({ openStudent }) => {
  const { id: ownerId } = await createStudent('Anna');
  const photos = [await uploadPublicPhoto(ownerId)];
  await createListing(ownerId, {
    photos,
    title: 'Oldest in Cinecittà',
    area: 'rome-cinecitta',
    priceMonthly: 300,
  });
  await createListing(ownerId, {
    photos,
    title: 'Room in Cassino',
    city: 'cassino',
    area: 'cassino-centro',
  });
  // Two owners, so that neither exceeds the daily limit on listings.
  const ownerIds = [ownerId, (await createStudent('Carla')).id];
  for (let index = 0; index < 24; index++)
    await createListing(ownerIds[index % 2], { photos, title: `Room number ${index}` });
  const { page } = await openStudent('Bruno');
  const cards = page.getByRole('link');
  await expect(cards.first()).toContainText('Room number 23');

  await cards.first().hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 3000);
      return cards.filter({ hasText: 'Oldest in Cinecittà' }).count();
    })
    .toBe(1);

  await getButton(page, 'Sort: Newest first').click();
  await page.getByRole('radio', { name: 'Cheapest first' }).click();
  await expect(cards.first()).toContainText('€300');

  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Near my university' }).click();
  await expect(getButton(page, 'Show 24 places')).toBeVisible();
  await page.keyboard.press('Escape');

  await getButton(page, 'Search an area').click();
  await page.getByRole('searchbox').fill(' CINECITTA ');
  await page.getByRole('checkbox').click();
  await getButton(page, 'Done').click();
  await expect(cards).toHaveText([/Oldest in Cinecittà/]);

  await getButton(page, 'City: Rome').click();
  await page.getByRole('radio', { name: 'Cassino' }).click();
  await expect(cards).toHaveText([/Room in Cassino/]);
});

test('the detail opens photos full screen and copies its link', async ({ openStudent }) => {
  const { id: ownerId } = await createStudent('Anna');
  const listingId = await createListing(ownerId, {
    photos: [await uploadPublicPhoto(ownerId), await uploadPublicPhoto(ownerId, 1)],
  });
  const { page } = await openStudent(
    'Bruno',
    {},
    { permissions: ['clipboard-read', 'clipboard-write'] },
  );
  await page.getByRole('link').click();
  await getButton(page, 'Photo 1 of 2').click();
  await getButton(page, 'Next photo').click();
  await expectLoadedImage(page.getByRole('dialog', { name: 'Photo 2 of 2' }));
  await getButton(page, 'Close').click();

  await getButton(page, 'Share').click();
  await getButton(page, 'Copy link').click();
  await expect(page.getByRole('alert')).toContainText('Link copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `/listings/${listingId}`,
  );
});

test('an offline start shows the cached listings under the banner, every time', async ({
  openStudent,
}) => {
  const { id: ownerId } = await createStudent('Anna');
  for (let index = 0; index < 5; index++)
    await createListing(ownerId, { title: `Cached room ${index}` });
  const { page } = await openStudent('Bruno', {}, { viewport: { width: 390, height: 1800 } });
  await waitUntilStored(page, 'Cached room 4');

  for (let restartCount = 0; restartCount < 2; restartCount++) {
    const offlineLog = page.waitForEvent('console', (message) =>
      message.text().includes('Could not reach'),
    );
    await restartOffline(page);
    // By now the SDK has answered its listeners from its own, empty, cache.
    await offlineLog;
    await expect(getText(page, 'Offline')).toBeVisible();
    await expect(page.getByRole('link', { name: /Cached room/ })).toHaveCount(5);
  }
});
