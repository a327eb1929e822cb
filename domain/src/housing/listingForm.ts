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
  hasOrderedDates,
  hasRequiredEndDate,
  LISTING_LIMITS,
  LISTING_TYPES,
  type ListingContent,
} from './listing';

/** Parses the editor's fields, as typed, to `ListingContent`. */
export const listingFormSchema = v.pipe(
  v.object({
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
  }),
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

export type ListingFormValues = v.InferInput<typeof listingFormSchema>;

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
  };
}
