import * as v from 'valibot';
import {
  buildSearchTokens,
  matchesSearchQuery,
  selectSearchToken,
  type City,
  hasPriceRange,
  PRICE_RANGE_ENTRIES,
  requireOrderedPrices,
  toPriceRangeFormValues,
  type PriceRange,
} from '../common';
import { compactIsbns } from './isbn';
import { ITEM_LIMITS, type ItemCategory, type ItemContent } from './item';

export const ITEM_SORTS = ['newest', 'cheapest'] as const;
type ItemSort = (typeof ITEM_SORTS)[number];

/** Each order includes `price`, the query's range field. Indexes derive from it. */
export const ITEM_SORT_FIELDS = {
  newest: [
    ['createdAt', 'desc'],
    ['price', 'asc'],
  ],
  cheapest: [
    ['price', 'asc'],
    ['createdAt', 'desc'],
  ],
} as const;

/** Titles mix English and Italian, so "bike" must also find "Bicicletta da città". */
const CATEGORY_KEYWORDS: Record<ItemCategory, string> = {
  textbooks: 'textbooks books libro libri',
  bikes: 'bikes bicycles bicicletta biciclette',
  tech: 'tech elettronica',
  furniture: 'furniture mobili arredamento',
  clothing: 'clothing clothes abbigliamento vestiti',
  other: '',
};

/** Parses the filter sheet's fields, as typed, to `MarketFilters` and an order. */
export const marketFiltersFormSchema = requireOrderedPrices(
  v.object({ ...PRICE_RANGE_ENTRIES, sort: v.picklist(ITEM_SORTS) }),
);

/** Prices are in euros. */
export type MarketFilters = PriceRange;

export type MarketFiltersWithSort = MarketFilters & { sort: ItemSort };

export type MarketSearch = MarketFiltersWithSort & {
  city: City;
  text: string;
  category: ItemCategory | null;
};

export const EMPTY_MARKET_FILTERS: MarketFilters = { minPrice: null, maxPrice: null };

export function toMarketFiltersFormValues(filters: MarketFiltersWithSort) {
  return { ...toPriceRangeFormValues(filters), sort: filters.sort };
}

export function countMarketFilters(filters: MarketFilters): number {
  return Number(hasPriceRange(filters));
}

/** The inclusive range of `price`, in cents. */
export function getItemPriceBounds({ minPrice, maxPrice }: MarketFilters) {
  return {
    min: Math.round((minPrice ?? 0) * 100),
    max: maxPrice === null ? ITEM_LIMITS.price.max : Math.round(maxPrice * 100),
  };
}

function getItemSearchText({ title, course, isbn, category }: ItemContent): string {
  return compactIsbns([isbn, title, course, CATEGORY_KEYWORDS[category]].join(', '));
}

/** The value to look up in `searchTokens`, or null when `text` has no word. */
export function selectItemSearchToken(text: string): string | null {
  return selectSearchToken(compactIsbns(text));
}

export function matchesItemSearchText(item: ItemContent, text: string): boolean {
  return matchesSearchQuery(getItemSearchText(item), compactIsbns(text));
}

/** Adds the derived field that the Market query needs. */
export function toItemFields(content: ItemContent) {
  return { ...content, searchTokens: buildSearchTokens(getItemSearchText(content)) };
}
