import { DAY_MS, HOUR_MS } from '@cortile/domain';
import { seedPost } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { getText, openTab, waitUntilStored } from '../support/page';

const NOTE = 'Coffee at four';

test('an expired Flash leaves the device while Feed is not mounted', async ({ openStudent }) => {
  const { page, id } = await openStudent('Anna');
  await seedPost(id, { kind: 'flash', text: NOTE });
  await openTab(page, 'Feed');
  for (const text of [NOTE, 'clockOffset']) await waitUntilStored(page, text);

  await page.clock.install();
  await page.goto('/');
  await expect(getText(page, 'No places match')).toBeVisible();
  await waitUntilStored(page, NOTE);
  await page.clock.fastForward(DAY_MS + HOUR_MS);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage })))
    .not.toContain(NOTE);
});
