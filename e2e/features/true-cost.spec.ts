import { expect, test } from '../support/fixtures';
import { fillListingEditor, saveListing } from '../support/housing';
import { getButton, getField, getText } from '../support/page';

const TITLE = 'Room with every cost stated';

function getCostRow(page, label) {
  return page.getByRole('listitem').filter({ hasText: label });
}

test('totals are lower bounds until every cost is stated, and a deposit over the cap is flagged to both sides', async ({
  openStudent,
}) => {
  const { page: posterPage } = await openStudent('Anna');
  await fillListingEditor(posterPage, { title: TITLE, price: '400' });
  await getField(posterPage, 'Deposit (optional)').fill('1.600');
  await expect(posterPage.getByRole('note')).toContainText('three months’ rent, here €1,200');
  await getField(posterPage, 'Bills per month (optional)').fill('€ 60');
  await posterPage.getByRole('radio', { name: 'Single' }).click();
  await getField(posterPage, 'Flatmates').fill('3');
  await getButton(posterPage, /^Contract:/).click();
  await posterPage.getByRole('radio', { name: /^Temporary/ }).click();
  await saveListing(posterPage);

  const { page } = await openStudent('Bruno');
  await page.getByRole('link', { name: TITLE }).click();
  for (const text of ['Deposit above the legal cap', 'Single', '3', 'Temporary']) {
    await expect(getText(page, text)).toBeVisible();
  }
  await expect(getCostRow(page, 'Building fees')).toContainText('Not stated');
  await expect(getCostRow(page, 'Total per month')).toContainText('at least €460');
  await expect(getCostRow(page, 'To move in')).toContainText('at least €2,060');

  await getButton(posterPage, 'Edit').click();
  await getField(posterPage, 'Deposit (optional)').fill('1200');
  await getField(posterPage, 'Building fees per month (optional)').fill('25');
  await saveListing(posterPage);
  await expect(getCostRow(page, 'Total per month')).toHaveText('Total per month€485');
  await expect(getCostRow(page, 'To move in')).toHaveText('To move in€1,685');
  await expect(getText(page, 'Deposit above the legal cap')).toBeHidden();
});
