import { createStudent, expect, test } from '../support/fixtures';
import { runScheduledFunction } from '../support/functions';
import { createListing, fillListingEditor } from '../support/housing';
import { uploadPublicPhoto } from '../support/media';
import { getButton, getText, restartOffline, waitUntilStored } from '../support/page';

const AREA_RANGE = 'San Lorenzo: usually €435–€505, among 8 rooms on Cortile.';
const LOW_RENT_CAUTION = 'Unusually low rent';

test('a rent is compared with its area, or else its city, in the detail, the editor and offline', async ({
  openStudent,
}) => {
  const { id: ownerId } = await createStudent('Anna');
  const photos = [await uploadPublicPhoto(ownerId)];
  for (let priceMonthly = 400; priceMonthly <= 540; priceMonthly += 20) {
    await createListing(ownerId, { photos, priceMonthly, title: `Room at ${priceMonthly}` });
  }
  await createListing(ownerId, {
    photos,
    title: 'Cheap room',
    area: 'rome-eur',
    priceMonthly: 200,
  });
  await createListing(ownerId, { photos, title: 'The only flat', type: 'flat' });
  await runScheduledFunction('runDailyCleanup');

  const { page } = await openStudent('Bruno');
  const chart = page.getByRole('img', { name: /^Chart of similar rents/ });
  await page.getByRole('link', { name: 'The only flat' }).click();
  await waitUntilStored(page, 'rome-flat');
  await expect(chart).toBeHidden();
  await getButton(page, 'Back').click();

  await page.getByRole('link', { name: 'Room at 540' }).click();
  await expect(chart).toHaveAccessibleName(/costs €540; the median is €470/);
  await expect(getText(page, '€540 is above the usual range.')).toBeVisible();
  await expect(getText(page, AREA_RANGE)).toBeVisible();
  await expect(getText(page, LOW_RENT_CAUTION)).toBeHidden();
  await getButton(page, 'Back').click();

  await fillListingEditor(page, { title: 'A weekly price', price: '120' });
  await expect(getText(page, AREA_RANGE)).toBeVisible();
  await expect(getText(page, LOW_RENT_CAUTION)).toBeVisible();

  await waitUntilStored(page, 'rome-room');
  await restartOffline(page);
  await page.getByRole('link', { name: 'Cheap room' }).click();
  await expect(getText(page, /^All of Rome: .* 9 rooms/)).toBeVisible();
  await expect(getText(page, LOW_RENT_CAUTION)).toBeVisible();
});
