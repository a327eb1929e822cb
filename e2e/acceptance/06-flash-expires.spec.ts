import { DAY_MS, MINUTE_MS } from '@cortile/domain';
import { setClockOffset } from '../../dev/fakes/offsetClock';
import { getFlashTile } from '../support/feed';
import { db, expect, test } from '../support/fixtures';
import { runScheduledFunction } from '../support/functions';
import { getButton, getField, getText, openTab, waitUntilStored } from '../support/page';

const NOTE = 'Pizza in San Lorenzo at eight';
const GONE_TITLE = 'This post is no longer available';

test('a Flash shows in the strip, and is gone everywhere after 24 hours', async ({
  openStudent,
}) => {
  const { page } = await openStudent('Anna');
  await page.clock.install();
  await page.goto('/feed');
  await getButton(page, 'New Flash').click();
  await getField(page, 'Note').fill('😀'.repeat(141));
  await getButton(page, 'Post Flash').click();
  await expect(getText(page, '282/280')).toBeVisible();
  await expect(getText(page, 'Use at most 280 characters.')).toBeVisible();
  await getField(page, 'Note').fill(NOTE);
  await getButton(page, 'Post Flash').click();
  await expect(getFlashTile(page, NOTE)).toContainText(/2[34] h left/);

  setClockOffset(DAY_MS - 30 * MINUTE_MS);
  await page.clock.fastForward(DAY_MS - 30 * MINUTE_MS);
  await expect(getFlashTile(page, NOTE)).toContainText(/\d+ min left/);
  await getFlashTile(page, NOTE).click();
  await expect(getButton(page, 'Close')).toBeVisible();
  await waitUntilStored(page, NOTE);

  setClockOffset(DAY_MS);
  await page.clock.fastForward(30 * MINUTE_MS);
  await expect(getText(page, GONE_TITLE)).toBeVisible();
  await getButton(page, 'Go back').click();
  await expect(page.getByText('No Flashes right now')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage })))
    .not.toContain(NOTE);

  // This device's clock has not advanced, so only the server's time can hide the Flash.
  const { page: readerPage } = await openStudent('Bruno');
  await openTab(readerPage, 'Feed');
  await expect(readerPage.getByText('No Flashes right now')).toBeVisible();
  const [flashReference] = await db.collection('posts').listDocuments();
  await readerPage.goto(`/${flashReference.path}`);
  await expect(getText(readerPage, GONE_TITLE)).toBeVisible();

  await runScheduledFunction('runDailyCleanup');
  expect(await db.collection('posts').listDocuments()).toHaveLength(0);
});
