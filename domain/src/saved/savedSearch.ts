import { normalizeText, splitSearchWords, type Bounds, type City } from '../common';
import { LISTING_LIMITS, type HousingFilters, type HousingSearch } from '../housing';
import { getItemPriceBounds, selectItemSearchToken, type MarketSearch } from '../market';
import { compactIsbns } from '../market/isbn';
import { buildMatchKeys, WILDCARD } from './matchKeys';

export const MAX_SAVED_SEARCH_COUNT = 10;
export const MAX_SAVED_SEARCH_TEXT_LENGTH = 100;

/** Rules cannot count documents, so they enforce the limit by accepting only these ids. */
export const SAVED_SEARCH_IDS = Array.from({ length: MAX_SAVED_SEARCH_COUNT }, (_, index) =>
  String(index),
);

export type ItemFilters = Omit<MarketSearch, 'city' | 'sort'>;

/** A search without its order, which does not affect what matches. */
export type SearchCriteria =
  | { targetType: 'listing'; city: City; filters: HousingFilters }
  | { targetType: 'item'; city: City; filters: ItemFilters };

/** What the server queries to find the searches that a record can match. */
type SearchIndexFields = { matchKeys: string[]; priceBounds: Bounds };

/** `users/{uid}/savedSearches/{id}`. */
export type SavedSearch = SearchCriteria &
  SearchIndexFields & { id: string; criteriaKey: string; createdAt: number };

export function toHousingCriteria({ city, filters }: HousingSearch): SearchCriteria {
  return { targetType: 'listing', city, filters };
}

export function toMarketCriteria(search: MarketSearch): SearchCriteria {
  const { city, text, category, minPrice, maxPrice } = search;
  const filters = { text: normalizeText(text), category, minPrice, maxPrice };
  return { targetType: 'item', city, filters };
}

/** Equal for searches that differ only in case, accents, or the order of their words or areas. */
export function getCriteriaKey({ targetType, city, filters }: SearchCriteria): string {
  const joinSet = (values: string[]) => [...new Set(values)].sort().join(' ');
  const specificParts =
    targetType === 'listing'
      ? [
          filters.type,
          joinSet(filters.areaIds),
          filters.billsIncluded,
          filters.furnished,
          filters.moveInDate,
        ]
      : [filters.category, joinSet(splitSearchWords(compactIsbns(filters.text)))];
  return [targetType, city, filters.minPrice || 0, filters.maxPrice, ...specificParts].join('|');
}

/** The dimensions of each key are in the order of the matchers' `getMatchKeys`. */
function toSearchIndexFields({ targetType, city, filters }: SearchCriteria): SearchIndexFields {
  if (targetType === 'item') {
    return {
      matchKeys: buildMatchKeys(targetType, city, [
        [filters.category ?? WILDCARD],
        [selectItemSearchToken(filters.text) ?? WILDCARD],
      ]),
      priceBounds: getItemPriceBounds(filters),
    };
  }
  return {
    matchKeys: buildMatchKeys(targetType, city, [
      [filters.type ?? WILDCARD],
      filters.areaIds.length > 0 ? filters.areaIds : [WILDCARD],
      [filters.billsIncluded || WILDCARD],
      [filters.furnished || WILDCARD],
    ]),
    priceBounds: {
      min: filters.minPrice ?? 0,
      max: filters.maxPrice ?? LISTING_LIMITS.priceMonthly.max,
    },
  };
}

/** Adds the derived fields that the duplicate check and the server's query need. */
export function toSavedSearchFields(criteria: SearchCriteria) {
  return { ...criteria, ...toSearchIndexFields(criteria), criteriaKey: getCriteriaKey(criteria) };
}
