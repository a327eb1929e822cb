import type { Listing } from '../housing';
import { LISTED_ITEM_STATUSES, matchesItemSearchText, toItemFields } from '../market';
import type { MarketItem } from '../market';
import type { SavedTargetType } from './favorites';
import { buildMatchKeys, WILDCARD } from './matchKeys';
import type { SavedSearch } from './savedSearch';

/** One version of a listing or item, as saved searches see it. */
export type SearchMatcher = {
  targetType: SavedTargetType;
  matchKeys: string[];
  /** In the unit of the searches' `priceBounds`. */
  price: number;
  /** The record's values that `matchesUnindexedFilters` depends on. */
  unindexedValues: unknown[];
  matchesUnindexedFilters: (search: SavedSearch) => boolean;
};

/** Null for a listing that Housing does not show. */
export function createListingMatcher(listing: Listing): SearchMatcher | null {
  if (listing.status !== 'active') return null;
  const { type, area, billsIncluded, furnished, availableFrom, effectiveAvailableTo } = listing;
  const dimensions = [type, area, billsIncluded, furnished].map((value) => [value, WILDCARD]);
  return {
    targetType: 'listing',
    matchKeys: buildMatchKeys('listing', listing.city, dimensions),
    price: listing.priceMonthly,
    unindexedValues: [availableFrom, effectiveAvailableTo],
    matchesUnindexedFilters: ({ targetType, filters }) =>
      targetType === 'listing' &&
      (filters.moveInDate === null ||
        (availableFrom <= filters.moveInDate && filters.moveInDate < effectiveAvailableTo)),
  };
}

/** Null for an item that Market does not show. */
export function createItemMatcher(item: MarketItem): SearchMatcher | null {
  if (!LISTED_ITEM_STATUSES.some((status) => status === item.status)) return null;
  // The rules only bound the stored tokens, so they are derived again.
  const { searchTokens } = toItemFields(item);
  return {
    targetType: 'item',
    matchKeys: buildMatchKeys('item', item.city, [
      [item.category, WILDCARD],
      [...searchTokens, WILDCARD],
    ]),
    price: item.price,
    unindexedValues: [item.title, item.course, item.isbn],
    matchesUnindexedFilters: ({ targetType, filters }) =>
      targetType === 'item' && matchesItemSearchText(item, filters.text),
  };
}

/** The counterpart of the Housing and Market queries; a property test keeps them equal. */
export function matchesSavedSearch(matcher: SearchMatcher | null, search: SavedSearch): boolean {
  return (
    matcher !== null &&
    search.matchKeys.some((key) => matcher.matchKeys.includes(key)) &&
    matcher.price >= search.priceBounds.min &&
    matcher.price <= search.priceBounds.max &&
    matcher.matchesUnindexedFilters(search)
  );
}

/** True when no search can match one version and not the other. */
export function areMatchersEqual(first: SearchMatcher | null, second: SearchMatcher | null) {
  return JSON.stringify(first) === JSON.stringify(second);
}
