import * as v from 'valibot';
import {
  calendarDateSchema,
  type City,
  hasPriceRange,
  PRICE_RANGE_ENTRIES,
  requireOrderedPrices,
  toPriceRangeFormValues,
} from '../common';
import { LISTING_TYPES } from './listing';

/** Firestore's limit on the values of an `in` filter. */
export const MAX_FILTER_AREAS = 30;

/** Each order ends with the other range fields, as Firestore requires. Indexes derive from it. */
export const LISTING_SORT_FIELDS = {
  newest: [
    ['createdAt', 'desc'],
    ['priceMonthly', 'asc'],
    ['availableFrom', 'asc'],
    ['effectiveAvailableTo', 'asc'],
  ],
  cheapest: [
    ['priceMonthly', 'asc'],
    ['availableFrom', 'asc'],
    ['effectiveAvailableTo', 'asc'],
  ],
} as const;

export const LISTING_SORTS = ['newest', 'cheapest'] as const;
export type ListingSort = (typeof LISTING_SORTS)[number];

/** Parses the filter sheet's fields, as typed, to `HousingFilters`. */
export const housingFiltersFormSchema = requireOrderedPrices(
  v.object({
    ...PRICE_RANGE_ENTRIES,
    areaIds: v.pipe(v.array(v.string()), v.maxLength(MAX_FILTER_AREAS)),
    type: v.nullable(v.picklist(LISTING_TYPES)),
    billsIncluded: v.boolean(),
    furnished: v.boolean(),
    moveInDate: v.nullable(calendarDateSchema),
  }),
);

export type HousingFiltersFormValues = v.InferInput<typeof housingFiltersFormSchema>;
export type HousingFilters = v.InferOutput<typeof housingFiltersFormSchema>;
export type HousingSearch = { city: City; filters: HousingFilters; sort: ListingSort };

export const EMPTY_HOUSING_FILTERS: HousingFilters = {
  minPrice: null,
  maxPrice: null,
  areaIds: [],
  type: null,
  billsIncluded: false,
  furnished: false,
  moveInDate: null,
};

export function toHousingFiltersFormValues(filters: HousingFilters): HousingFiltersFormValues {
  return { ...filters, ...toPriceRangeFormValues(filters) };
}

export function countHousingFilters(filters: HousingFilters): number {
  return [
    hasPriceRange(filters),
    filters.areaIds.length > 0,
    filters.type !== null,
    filters.billsIncluded,
    filters.furnished,
    filters.moveInDate !== null,
  ].filter(Boolean).length;
}
