import { EMPTY_MARKET_FILTERS, type City, type MarketSearch } from '@cortile/domain';
import { createAccountStore } from '../sessionStore';

/** `city` is null until the user switches, and then overrides the profile's city. */
type MarketSearchState = Omit<MarketSearch, 'city'> & { city: City | null };

const EMPTY_CRITERIA = { ...EMPTY_MARKET_FILTERS, text: '', category: null };

export const useMarketSearchStore = createAccountStore<MarketSearchState>(() => ({
  ...EMPTY_CRITERIA,
  city: null,
  sort: 'newest',
}));

export function updateMarketSearch(changes: Partial<MarketSearch>): void {
  useMarketSearchStore.setState(changes);
}

export function clearMarketSearch(): void {
  updateMarketSearch(EMPTY_CRITERIA);
}
