import { expect, test } from '../support/fixtures';
import { getButton } from '../support/page';
import { waitUntilIdle } from './audit';

test('the footer of a sheet covers no field, and stays in view when the sheet scrolls', async ({
  openStudent,
}) => {
  const { page } = await openStudent('Anna');

  await getButton(page, 'Filters').click();
  await waitUntilIdle(page);
  await expect
    .poll(async () => {
      const lastField = await page.getByRole('button', { name: 'Available from' }).boundingBox();
      const footerButton = await getButton(page, 'Clear').boundingBox();
      return footerButton.y - (lastField.y + lastField.height);
    })
    .toBeGreaterThan(0);
  await page.keyboard.press('Escape');

  await page.setViewportSize({ width: 320, height: 568 });
  await getButton(page, 'Filters').click();
  await expect(getButton(page, 'Show 0 places')).toBeInViewport();

  await getButton(page, 'All areas…').click();
  await page.getByRole('checkbox', { name: 'Other area' }).click();
  await expect(getButton(page, 'Done')).toBeInViewport();
});
