import * as v from 'valibot';
import { citySchema, createIntegerSchema, createTextSchema } from '../common';
import { isOwnPublicPhoto } from '../media';
import { ISBN_PATTERN } from './isbn';

export const ITEM_CATEGORIES = [
  'textbooks',
  'bikes',
  'tech',
  'furniture',
  'clothing',
  'other',
] as const;
export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

export const ITEM_CONDITIONS = ['new', 'likeNew', 'good', 'worn'] as const;
export type ItemCondition = (typeof ITEM_CONDITIONS)[number];

/** `price` is in cents, and 0 means free. */
export const ITEM_LIMITS = {
  title: { min: 2, max: 80 },
  description: { min: 0, max: 2000 },
  course: { min: 1, max: 80 },
  price: { min: 0, max: 5000_00 },
  photos: { min: 1, max: 6 },
} as const;

const itemContentSchema = v.strictObject({
  title: createTextSchema(ITEM_LIMITS.title),
  category: v.picklist(ITEM_CATEGORIES),
  condition: v.picklist(ITEM_CONDITIONS),
  price: createIntegerSchema(ITEM_LIMITS.price),
  swapAccepted: v.boolean(),
  description: createTextSchema(ITEM_LIMITS.description),
  course: v.nullable(createTextSchema(ITEM_LIMITS.course)),
  isbn: v.nullable(v.pipe(v.string(), v.regex(ISBN_PATTERN))),
  city: citySchema,
  photos: v.pipe(
    v.array(v.string()),
    v.minLength(ITEM_LIMITS.photos.min),
    v.maxLength(ITEM_LIMITS.photos.max),
  ),
});

/** The fields that an owner edits. */
export type ItemContent = v.InferOutput<typeof itemContentSchema>;

export type ItemStatus = 'available' | 'reserved' | 'sold' | 'hidden' | 'deleted';

/** The statuses that other users' lists show. */
export const LISTED_ITEM_STATUSES = ['available', 'reserved'] as const;

/** `marketItems/{id}`. */
export type MarketItem = ItemContent & {
  id: string;
  ownerId: string;
  status: ItemStatus;
  /** The buyer of the accepted offer. It stays set once the item is sold or hidden. */
  reservedForId: string | null;
  searchTokens: string[];
  createdAt: number;
  /** The time of the owner's last edit. */
  updatedAt: number;
  soldAt?: number;
};

/** The counterpart of `isValidItem` in the rules; a property test keeps the two equal. */
export function isValidItemContent(content: unknown, ownerId: string): boolean {
  return (
    v.is(itemContentSchema, content) &&
    (content.category === 'textbooks' || (content.course === null && content.isbn === null)) &&
    content.photos.every((url) => isOwnPublicPhoto(url, ownerId))
  );
}

/** The item's status, or for a hidden item the status that it returns to. */
export function getUnhiddenItemStatus(
  item: Pick<MarketItem, 'status' | 'reservedForId' | 'soldAt'>,
): Exclude<ItemStatus, 'hidden'> {
  if (item.status !== 'hidden') return item.status;
  if (item.soldAt !== undefined) return 'sold';
  return item.reservedForId ? 'reserved' : 'available';
}
