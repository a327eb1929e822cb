import { toItemFields } from '@cortile/domain';
import type { ItemContent, MarketItem, Offer } from '@cortile/domain';

export function buildItemContent(
  ownerId: string,
  overrides: Partial<ItemContent> = {},
): ItemContent {
  return {
    title: 'Desk lamp',
    category: 'furniture',
    condition: 'good',
    price: 40_00,
    swapAccepted: false,
    description: 'Adjustable arm, with a warm LED bulb.',
    course: null,
    isbn: null,
    city: 'rome',
    photos: [`memory://public/${ownerId}/item.jpg`],
    ...overrides,
  };
}

export type ItemOverrides = Partial<
  ItemContent & Pick<MarketItem, 'status' | 'reservedForId' | 'createdAt'>
>;

/** A stored item. Both Firestore SDKs write its `Date` values as timestamps. */
export function buildItemDocument(ownerId: string, overrides: ItemOverrides = {}) {
  const { status = 'available', reservedForId = null, createdAt, ...content } = overrides;
  const date = new Date(createdAt ?? Date.now());
  return {
    ...toItemFields(buildItemContent(ownerId, content)),
    ...(status === 'sold' && { soldAt: date }),
    ownerId,
    status,
    reservedForId,
    createdAt: date,
    updatedAt: date,
  };
}

export type OfferFields = Partial<Omit<Offer, 'id'>> &
  Pick<Offer, 'itemId' | 'buyerId' | 'sellerId'>;

/** The document at `marketItems/{itemId}/offers/{buyerId}`. */
export function buildOfferDocument({ createdAt = Date.now(), ...fields }: OfferFields) {
  return {
    amount: 30_00,
    isSwap: false,
    note: null,
    status: 'pending',
    ...fields,
    createdAt: new Date(createdAt),
  };
}
