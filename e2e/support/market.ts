import { buildItemDocument } from '../../dev/seed/builders/item';
import { db, expect } from './fixtures';
import { uploadPublicPhoto } from './media';
import { confirmDialog, getButton, getField, openTab } from './page';

/** Stores an item with a photo, a €40 "Desk lamp" by default, and returns its id. */
export async function createItem(ownerId, overrides = {}) {
  const photos = overrides.photos ?? [await uploadPublicPhoto(ownerId)];
  const document = buildItemDocument(ownerId, { ...overrides, photos });
  return (await db.collection('marketItems').add(document)).id;
}

export async function fetchOffers(itemId) {
  const { docs } = await db.collection(`marketItems/${itemId}/offers`).get();
  return docs.map((offer) => offer.data());
}

export async function openItem(page, title = 'Desk lamp') {
  await openTab(page, 'Market');
  await page.getByRole('link', { name: title }).click();
}

/** Offers `amount` on the open item. */
export async function sendOffer(page, amount) {
  await getButton(page, 'Make offer').click();
  await getField(page, 'Amount').fill(amount);
  await getButton(page, 'Send offer').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function getOfferCard(page, text) {
  return page.getByRole('article').filter({ hasText: text });
}

/** Presses the button `name` in `scope`, then the same button in its confirmation. */
export async function confirmAction(page, name, scope = page) {
  await getButton(scope, name).click();
  await confirmDialog(page, name);
}
