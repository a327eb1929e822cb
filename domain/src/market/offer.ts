import * as v from 'valibot';
import {
  allowBlankInput,
  createCentsInputSchema,
  createIntegerSchema,
  createTextInputSchema,
  createTextSchema,
  DAY_MS,
  encodeIssue,
  type Bounds,
} from '../common';
import type { ItemContent } from './item';

export const OFFER_LIFETIME_MS = 7 * DAY_MS;
export const OFFER_NOTE_LENGTH = { min: 1, max: 300 } as const;

export type OfferStatus = 'pending' | 'accepted' | 'declined' | 'withdrawn' | 'expired';

/**
 * An amount in cents, a swap, or with neither a request for a free item. Terms never refer to the
 * item's price, so editing that price cannot change them.
 */
export type OfferTerms = { amount: number | null; isSwap: boolean; note: string | null };

/** `marketItems/{itemId}/offers/{buyerId}`: a buyer has one offer per item. */
export type Offer = OfferTerms & {
  id: string;
  itemId: string;
  buyerId: string;
  sellerId: string;
  status: OfferStatus;
  createdAt: number;
};

type OfferFormValues = { isSwap: boolean; amount: string; note: string };

type ItemPricing = Pick<ItemContent, 'price' | 'swapAccepted'>;

/** Expiry follows from `createdAt`, so it does not wait for the daily job. */
export function getOfferStatus(
  offer: Pick<Offer, 'status' | 'createdAt'>,
  now: number,
): OfferStatus {
  const isExpired = offer.status === 'pending' && now >= offer.createdAt + OFFER_LIFETIME_MS;
  return isExpired ? 'expired' : offer.status;
}

/** From one cent to `price` plus 50%, in cents. */
export function getOfferAmountBounds(price: number): Bounds {
  return { min: 1, max: Math.floor((price * 3) / 2) };
}

/** The counterpart of `hasValidTerms` in the rules; a property test keeps the two equal. */
export function isValidOfferTerms(terms: unknown, item: ItemPricing): boolean {
  const note = createTextSchema(OFFER_NOTE_LENGTH);
  const amount = item.price > 0 ? createIntegerSchema(getOfferAmountBounds(item.price)) : v.null();
  const swapSchema = v.strictObject({ isSwap: v.literal(true), amount: v.null(), note });
  const saleSchema = v.strictObject({ isSwap: v.literal(false), amount, note: v.nullable(note) });
  return v.is(saleSchema, terms) || (item.swapAccepted && v.is(swapSchema, terms));
}

const ignoredAmountSchema = v.pipe(
  v.string(),
  v.transform(() => null),
);

function createAmountInputSchema(price: number) {
  const bounds = getOfferAmountBounds(price);
  const rangeIssue = encodeIssue('market.validation.offerRange', {
    min: bounds.min / 100,
    max: bounds.max / 100,
  });
  return v.pipe(
    createCentsInputSchema({ min: 0, max: Number.MAX_SAFE_INTEGER }),
    v.minValue(bounds.min, rangeIssue),
    v.maxValue(bounds.max, rangeIssue),
  );
}

/** Parses the offer sheet's fields, as typed, to terms that are valid for `item`. */
export function createOfferFormSchema(
  item: ItemPricing,
): v.GenericSchema<OfferFormValues, OfferTerms> {
  const note = createTextInputSchema(OFFER_NOTE_LENGTH);
  const swapSchema = v.object({ isSwap: v.literal(true), amount: ignoredAmountSchema, note });
  const saleSchema = v.object({
    isSwap: v.literal(false),
    amount: item.price > 0 ? createAmountInputSchema(item.price) : ignoredAmountSchema,
    note: allowBlankInput(note),
  });
  return v.variant(
    'isSwap',
    item.swapAccepted ? [saleSchema, swapSchema] : [saleSchema],
    encodeIssue('market.validation.swapNotAccepted'),
  );
}
