import * as v from 'valibot';
import {
  calendarDateSchema,
  citySchema,
  createIntegerSchema,
  createTextSchema,
  type CalendarDate,
} from '../common';
import { isOwnPublicPhoto } from '../media';
import { findArea } from './areas';

export const LISTING_TYPES = ['room', 'flat', 'takeover'] as const;
export type ListingType = (typeof LISTING_TYPES)[number];

export const ROOM_TYPES = ['single', 'shared'] as const;
export const CONTRACT_TYPES = ['student', 'temporary', 'standard', 'sublet'] as const;

export const LISTING_LIMITS = {
  title: { min: 5, max: 80 },
  description: { min: 0, max: 2000 },
  priceMonthly: { min: 50, max: 3000 },
  deposit: { min: 0, max: 20000 },
  billsMonthly: { min: 0, max: 1000 },
  buildingFeesMonthly: { min: 0, max: 1000 },
  flatmateCount: { min: 0, max: 12 },
  photos: { min: 1, max: 8 },
} as const;

/** Stands for a missing `availableTo`, because a range query skips documents without a value. */
const OPEN_ENDED_DATE: CalendarDate = '9999-12-31';

const listingContentSchema = v.strictObject({
  type: v.picklist(LISTING_TYPES),
  title: createTextSchema(LISTING_LIMITS.title),
  description: createTextSchema(LISTING_LIMITS.description),
  priceMonthly: createIntegerSchema(LISTING_LIMITS.priceMonthly),
  deposit: v.nullable(createIntegerSchema(LISTING_LIMITS.deposit)),
  billsIncluded: v.boolean(),
  furnished: v.boolean(),
  city: citySchema,
  area: v.string(),
  availableFrom: calendarDateSchema,
  availableTo: v.nullable(calendarDateSchema),
  photos: v.pipe(
    v.array(v.string()),
    v.minLength(LISTING_LIMITS.photos.min),
    v.maxLength(LISTING_LIMITS.photos.max),
  ),
  // Null or absent means that the poster did not say, which is not the same as 0 or false.
  billsMonthly: v.nullish(createIntegerSchema(LISTING_LIMITS.billsMonthly)),
  buildingFeesMonthly: v.nullish(createIntegerSchema(LISTING_LIMITS.buildingFeesMonthly)),
  roomType: v.nullish(v.picklist(ROOM_TYPES)),
  flatmateCount: v.nullish(createIntegerSchema(LISTING_LIMITS.flatmateCount)),
  contractType: v.nullish(v.picklist(CONTRACT_TYPES)),
  hasLandlordConsent: v.nullish(v.boolean()),
});

/** The fields that an owner edits. */
export type ListingContent = v.InferOutput<typeof listingContentSchema>;

export type ListingStatus = 'active' | 'taken' | 'hidden' | 'deleted';

/** The server's "Still available?", asked about the version of the listing at `listingUpdatedAt`. */
export type StaleReminder = { listingUpdatedAt: number; closesAt: number; isSent: boolean };

export type Listing = ListingContent & {
  id: string;
  ownerId: string;
  status: ListingStatus;
  effectiveAvailableTo: CalendarDate;
  staleReminder?: StaleReminder;
  createdAt: number;
  updatedAt: number;
};

export function hasRequiredEndDate(listing: Pick<ListingContent, 'type' | 'availableTo'>): boolean {
  return listing.type !== 'takeover' || listing.availableTo !== null;
}

export function hasOrderedDates(
  listing: Pick<ListingContent, 'availableFrom' | 'availableTo'>,
): boolean {
  return listing.availableTo === null || listing.availableTo > listing.availableFrom;
}

function hasOnlyApplicableFacts(listing: ListingContent): boolean {
  const { billsMonthly = null, roomType = null, hasLandlordConsent = null } = listing;
  return (
    (billsMonthly === null || !listing.billsIncluded) &&
    (roomType === null || listing.type !== 'flat') &&
    (hasLandlordConsent === null || listing.type === 'takeover')
  );
}

/** The counterpart of `isValidListing` in the rules; a property test keeps the two equal. */
export function isValidListingContent(content: unknown, ownerId: string): boolean {
  return (
    v.is(listingContentSchema, content) &&
    hasRequiredEndDate(content) &&
    hasOrderedDates(content) &&
    hasOnlyApplicableFacts(content) &&
    findArea(content.area)?.city === content.city &&
    content.photos.every((url) => isOwnPublicPhoto(url, ownerId))
  );
}

/** Adds the derived fields that the Housing query needs. */
export function toListingFields(content: ListingContent) {
  return { ...content, effectiveAvailableTo: content.availableTo ?? OPEN_ENDED_DATE };
}
