import { expect, test } from '../support/fixtures';
import { fillListingEditor, saveListing } from '../support/housing';
import { expectLoadedImage } from '../support/media';
import { getButton, getField, getText } from '../support/page';

test('a €400 room with bills matches 300–450 and not 450–600', async ({ openStudent }) => {
  const { page } = await openStudent('Anna');
  await fillListingEditor(page, { title: 'Sunny room with a desk', price: '400' });
  await page.getByRole('switch', { name: 'Bills included' }).click();
  await saveListing(page);
  await getButton(page, 'Back').click();
  const card = page.getByRole('link', { name: 'Sunny room with a desk' });

  await getButton(page, 'Filters').click();
  await getField(page, 'Min per month').fill('300');
  await getField(page, 'Max per month').fill('450');
  await page.getByRole('switch', { name: 'Bills included' }).click();
  await getButton(page, 'Show 1 place').click();
  await expect(card).toContainText('€400');
  await expect(card).toContainText('bills incl.');

  await getButton(page, 'Filters').click();
  await getField(page, 'Min per month').fill('450');
  await getField(page, 'Max per month').fill('600');
  await getButton(page, 'Show 0 places').click();
  await expect(getText(page, 'No places match')).toBeVisible();
  await expect(card).toBeHidden();

  await getButton(page, 'Clear filters').click();
  await expect(card).toBeVisible();

  const reader = await openStudent('Bruno');
  await expectLoadedImage(reader.page.getByRole('link', { name: 'Sunny room with a desk' }));
});
