import AxeBuilder from '@axe-core/playwright';
import { createStudent, expect, test } from '../support/fixtures';
import { createListing } from '../support/housing';
import { getButton, getText } from '../support/page';

test('the safety banner opens the renting guide offline', async ({ openStudent }) => {
  await createListing((await createStudent('Anna')).id, { title: 'Room with a desk' });
  const { page } = await openStudent('Bruno');
  await page.getByRole('link', { name: 'Room with a desk' }).click();
  await page.context().setOffline(true);
  await page.getByRole('link', { name: 'Never pay before seeing the place' }).click();
  await expect(page.getByRole('heading', { name: 'If you can’t visit yet' })).toBeVisible();
  await expect(getText(page, /caps the deposit .* at three months’ rent/)).toBeVisible();
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
  ).toEqual([]);

  await getButton(page, 'Done').click();
  await expect(page.getByRole('heading', { name: 'Room with a desk' })).toBeVisible();
});
