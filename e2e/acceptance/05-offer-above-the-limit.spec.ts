import { createStudent, expect, test } from '../support/fixtures';
import { createItem, fetchOffers, getOfferCard, openItem } from '../support/market';
import { getButton, getField, getText } from '../support/page';

test('an offer of €70 on a €40 item shows an error and creates no offer', async ({
  openStudent,
}) => {
  const itemId = await createItem((await createStudent('Anna')).id);
  const { page } = await openStudent('Bruno');
  const amountField = getField(page, 'Amount');
  const rangeError = getText(page, 'Offer between €0.01 and €60.00.');
  await openItem(page);
  await getButton(page, 'Make offer').click();
  await expect(getText(page, 'From €0.01 to €60')).toBeVisible();

  await amountField.fill('70');
  await getButton(page, 'Send offer').click();
  await expect(rangeError).toBeVisible();
  await amountField.fill('60');
  await expect(rangeError).toBeHidden();
  await amountField.fill('60,01');
  await expect(rangeError).toBeVisible();
  await getButton(page, 'Send offer').click();
  expect(await fetchOffers(itemId)).toEqual([]);

  await amountField.fill('60.00');
  await getButton(page, 'Send offer').click();
  await expect(getOfferCard(page, '€60')).toContainText('Pending');
  expect(await fetchOffers(itemId)).toMatchObject([{ amount: 60_00 }]);
});
