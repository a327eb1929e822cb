import { DAY_MS } from '@cortile/domain';
import { buildOfferDocument } from '../../dev/seed/builders/item';
import { db, expect, test } from '../support/fixtures';
import { confirmAction, createItem, getOfferCard, openItem, sendOffer } from '../support/market';
import { confirmDialog, getButton, getField, openTab } from '../support/page';

test('a buyer withdraws, swaps, asks for a free item and follows it all in My offers', async ({
  openStudent,
}) => {
  const { id: sellerId, page: sellerPage } = await openStudent('Anna');
  const { id: buyerId, page } = await openStudent('Bruno');
  await createItem(sellerId, { swapAccepted: true });
  await createItem(sellerId, { title: 'Old kettle', price: 0 });
  const itemId = await createItem(sellerId, { title: 'Office chair' });
  await db
    .doc(`marketItems/${itemId}/offers/${buyerId}`)
    .set(buildOfferDocument({ itemId, buyerId, sellerId, createdAt: Date.now() - 8 * DAY_MS }));
  await openItem(sellerPage);
  await openItem(page);

  await test.step('an offer replaced during the confirmation is not accepted', async () => {
    await sendOffer(page, '35');
    await expect(getButton(page, 'Make offer')).toBeDisabled();
    await getButton(sellerPage, 'Accept').click();
    await confirmAction(page, 'Withdraw offer');
    await getButton(page, 'Make offer').click();
    await page.getByRole('radio', { name: 'Swap' }).click();
    await getField(page, 'What would you swap?').fill('A moka pot');
    await getButton(page, 'Close').click();
    await getButton(page, 'Make offer').click();
    await getButton(page, 'Send offer').click();
    await expect(sellerPage.getByText('A moka pot')).toBeAttached();
    await confirmDialog(sellerPage, 'Accept');
    await expect(sellerPage.getByText('This offer has changed.')).toBeVisible();
  });

  await confirmAction(sellerPage, 'Decline');
  await expect(getOfferCard(page, 'A moka pot')).toContainText('Declined');
  await getButton(page, 'Back').click();
  await openItem(page, 'Old kettle');
  await getButton(page, 'Ask for it').click();
  await getButton(page, 'Send request').click();
  await expect(getOfferCard(page, 'Free')).toContainText('Pending');

  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await getButton(page, 'My offers').click();
  await expect(page.getByRole('link')).toHaveText([
    /Free.*Pending.*Old kettle/,
    /Swap.*Declined.*Desk lamp/,
    /€30.*Expired.*Office chair/,
  ]);
  await page.getByRole('link', { name: 'Office chair' }).click();
  await sendOffer(page, '32');
  await expect(getOfferCard(page, '€32')).toContainText('Pending');
});
