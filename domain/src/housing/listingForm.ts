import * as v from 'valibot';
import {
  allowBlankInput,
  calendarDateSchema,
  citySchema,
  createEurosInputSchema,
  createTextInputSchema,
  encodeIssue,
  type CalendarDate,
  type City,
} from '../common';
import { createPhotosInputSchema, toDraftPhotos } from '../media';
import { findArea } from './areas';
import {
  CONTRACT_TYPES,
  hasOrderedDates,
  hasRequiredEndDate,
  LISTING_LIMITS,
  LISTING_TYPES,
  ROOM_TYPES,
  type ListingContent,
} from './listing';

const FLATMATE_COUNT_ISSUE = encodeIssue(
  'housing.validation.flatmateCount',
  LISTING_LIMITS.flatmateCount,
);

const flatmateCountInputSchema = v.pipe(
  v.string(),
  v.check(
    (text) => /^\d+$/.test(text) && Number(text) <= LISTING_LIMITS.flatmateCount.max,
    FLATMATE_COUNT_ISSUE,
  ),
  v.transform(Number),
);

const listingFieldsSchema = v.object({
  type: v.picklist(LISTING_TYPES),
  title: createTextInputSchema(LISTING_LIMITS.title),
  description: createTextInputSchema(LISTING_LIMITS.description),
  priceMonthly: createEurosInputSchema(LISTING_LIMITS.priceMonthly),
  deposit: allowBlankInput(createEurosInputSchema(LISTING_LIMITS.deposit)),
  billsIncluded: v.boolean(),
  furnished: v.boolean(),
  city: citySchema,
  area: v.string(),
  availableFrom: calendarDateSchema,
  availableTo: v.nullable(calendarDateSchema),
  photos: createPhotosInputSchema(LISTING_LIMITS.photos),
  billsMonthly: allowBlankInput(createEurosInputSchema(LISTING_LIMITS.billsMonthly)),
  buildingFeesMonthly: allowBlankInput(createEurosInputSchema(LISTING_LIMITS.buildingFeesMonthly)),
  roomType: v.nullable(v.picklist(ROOM_TYPES)),
  flatmateCount: allowBlankInput(flatmateCountInputSchema),
  contractType: v.nullable(v.picklist(CONTRACT_TYPES)),
  hasLandlordConsent: v.nullable(v.boolean()),
});

export type ListingFormValues = v.InferInput<typeof listingFieldsSchema>;

/** A field that the editor hides keeps its text in the draft, but is neither checked nor saved. */
function clearHiddenFields(values: ListingFormValues): ListingFormValues {
  return {
    ...values,
    billsMonthly: values.billsIncluded ? '' : values.billsMonthly,
    roomType: values.type === 'flat' ? null : values.roomType,
    hasLandlordConsent: values.type === 'takeover' ? values.hasLandlordConsent : null,
  };
}

/** Parses the editor's fields, as typed, to `ListingContent`. */
export const listingFormSchema = v.pipe(
  v.custom<ListingFormValues>((values) => typeof values === 'object' && values !== null),
  v.transform(clearHiddenFields),
  listingFieldsSchema,
  v.forward(
    v.partialCheck(
      [['city'], ['area']],
      ({ city, area }) => findArea(area)?.city === city,
      encodeIssue('housing.validation.areaRequired'),
    ),
    ['area'],
  ),
  v.forward(
    v.partialCheck(
      [['type'], ['availableTo']],
      (listing) => hasRequiredEndDate(listing),
      encodeIssue('housing.validation.endDateRequired'),
    ),
    ['availableTo'],
  ),
  v.forward(
    v.partialCheck(
      [['availableFrom'], ['availableTo']],
      (listing) => hasOrderedDates(listing),
      encodeIssue('housing.validation.dateOrder'),
    ),
    ['availableTo'],
  ),
);

const typedPricesSchema = v.object({
  priceMonthly: listingFieldsSchema.entries.priceMonthly,
  deposit: v.fallback(listingFieldsSchema.entries.deposit, null),
});

/** The amounts of an unfinished form, for its warnings. Null while the rent is invalid. */
export function parseTypedPrices(priceMonthly: string, deposit: string) {
  const result = v.safeParse(typedPricesSchema, { priceMonthly, deposit });
  return result.success ? result.output : null;
}

export function createListingFormValues(city: City, today: CalendarDate): ListingFormValues {
  return {
    type: 'room',
    title: '',
    description: '',
    priceMonthly: '',
    deposit: '',
    billsIncluded: false,
    furnished: false,
    city,
    area: '',
    availableFrom: today,
    availableTo: null,
    photos: [],
    billsMonthly: '',
    buildingFeesMonthly: '',
    roomType: null,
    flatmateCount: '',
    contractType: null,
    hasLandlordConsent: null,
  };
}

export function toListingFormValues(listing: ListingContent): ListingFormValues {
  return {
    type: listing.type,
    title: listing.title,
    description: listing.description,
    priceMonthly: String(listing.priceMonthly),
    deposit: String(listing.deposit ?? ''),
    billsIncluded: listing.billsIncluded,
    furnished: listing.furnished,
    city: listing.city,
    area: listing.area,
    availableFrom: listing.availableFrom,
    availableTo: listing.availableTo,
    photos: toDraftPhotos(listing.photos),
    billsMonthly: String(listing.billsMonthly ?? ''),
    buildingFeesMonthly: String(listing.buildingFeesMonthly ?? ''),
    roomType: listing.roomType ?? null,
    flatmateCount: String(listing.flatmateCount ?? ''),
    contractType: listing.contractType ?? null,
    hasLandlordConsent: listing.hasLandlordConsent ?? null,
  };
}
