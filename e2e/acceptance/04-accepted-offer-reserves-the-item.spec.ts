import { expect, test } from '../support/fixtures';
import { confirmAction, createItem, getOfferCard, openItem, sendOffer } from '../support/market';
import { getButton, getField, getText, openTab } from '../support/page';

test('an accepted offer shows Reserved to the buyer and to a third user, who cannot offer', async ({
  openStudent,
}) => {
  const { id: sellerId, page: sellerPage } = await openStudent('Anna');
  const { page: buyerPage } = await openStudent('Bruno');
  const { page: thirdPage } = await openStudent('Carla');
  await createItem(sellerId);
  for (const page of [sellerPage, buyerPage, thirdPage]) await openItem(page);
  await expect(getButton(thirdPage, 'Make offer')).toBeEnabled();

  await sendOffer(buyerPage, '30');
  await expect(getOfferCard(sellerPage, 'Bruno')).toContainText('€30');
  await confirmAction(sellerPage, 'Accept');
  await expect(getText(sellerPage, 'Agreed: €30')).toBeVisible();
  await expect(getOfferCard(buyerPage, 'Reserved for you')).toContainText('Accepted');
  for (const page of [buyerPage, thirdPage]) {
    await expect(getText(page, 'Reserved')).toBeVisible();
    await expect(getButton(page, 'Make offer')).toBeDisabled();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('link', { name: 'Desk lamp' })).toContainText('Reserved');
  }

  await test.step('a price edit leaves the agreed terms', async () => {
    await getButton(sellerPage, 'Back').click();
    await getButton(sellerPage, 'Edit').click();
    await getField(sellerPage, 'Price').fill('90');
    await getButton(sellerPage, 'Save').click();
    await expect(getText(sellerPage, '€90')).toBeVisible();
    await openTab(buyerPage, 'Chats');
    await buyerPage.getByRole('link', { name: 'Anna' }).click();
    await expect(getText(buyerPage, 'Agreed: €30')).toBeVisible();
  });

  await test.step('Un-reserve reopens the item to offers', async () => {
    await confirmAction(sellerPage, 'Un-reserve');
    await expect(getText(buyerPage, 'Agreed: €30')).toBeHidden();
    await openItem(thirdPage);
    await expect(getButton(thirdPage, 'Make offer')).toBeEnabled();
  });
});
