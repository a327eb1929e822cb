import { signIn } from '../support/auth';
import { createStudent, db, expect, test } from '../support/fixtures';
import { createListing } from '../support/housing';
import { getButton, getText, waitUntilStored } from '../support/page';
import { auditScreen, waitUntilIdle } from './audit';
import { saveScreenshot, VARIANTS } from './variants';

const TITLE = 'Room with a desk';
const MALFORMED_DATE = 'malformed-date';

for (const { name, t, deviceOptions } of VARIANTS) {
  test(`${name}: the crash screen is accessible, and Retry drops the cached cause`, async ({
    openDevice,
  }) => {
    const page = await openDevice(deviceOptions);
    // React logs the error that the boundary catches.
    page.context().removeAllListeners('console');
    const { id, email } = await createStudent('Anna');
    const listingId = await createListing(id, { title: TITLE });
    const listing = db.doc(`housingListings/${listingId}`);
    await page.clock.install();
    await signIn(page, email, `/listings/${listingId}`);
    await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();

    await listing.update({ availableFrom: MALFORMED_DATE });
    await expect(getText(page, t('errors.unknown'))).toBeVisible();
    await waitUntilIdle(page);
    await saveScreenshot(page, `${name}/crash`);
    expect(await auditScreen(page)).toEqual([]);

    // Flushes the cache's throttled write.
    await page.clock.runFor('05');
    await waitUntilStored(page, MALFORMED_DATE);
    await listing.update({ availableFrom: '2030-01-15' });
    await getButton(page, t('common.retry')).click();
    await expect(getText(page, TITLE)).toBeVisible();
  });
}
