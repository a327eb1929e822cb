import { EMPTY_HOUSING_FILTERS, EMPTY_MARKET_FILTERS, toSavedSearchFields } from '@cortile/domain';
import type { City, HousingFilters, ItemFilters, SearchCriteria } from '@cortile/domain';

export function buildHousingCriteria(
  filters: Partial<HousingFilters> = {},
  city: City = 'rome',
): SearchCriteria {
  return { targetType: 'listing', city, filters: { ...EMPTY_HOUSING_FILTERS, ...filters } };
}

export function buildMarketCriteria(
  filters: Partial<ItemFilters> = {},
  city: City = 'rome',
): SearchCriteria {
  const emptyFilters = { ...EMPTY_MARKET_FILTERS, text: '', category: null };
  return { targetType: 'item', city, filters: { ...emptyFilters, ...filters } };
}

/** The document at `users/{uid}/savedSearches/{0…9}`. */
export function buildSavedSearchDocument(criteria: SearchCriteria, createdAt = Date.now()) {
  return { ...toSavedSearchFields(criteria), createdAt: new Date(createdAt) };
}
