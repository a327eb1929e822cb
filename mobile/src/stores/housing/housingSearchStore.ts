import { EMPTY_HOUSING_FILTERS } from '@cortile/domain';
import type { City, HousingFilters, ListingSort } from '@cortile/domain';
import { createAccountStore } from '../sessionStore';

/** `city` is null until the user switches, and then overrides the profile's city. */
type HousingSearchState = { city: City | null; filters: HousingFilters; sort: ListingSort };

export const useHousingSearchStore = createAccountStore<HousingSearchState>(() => ({
  city: null,
  filters: EMPTY_HOUSING_FILTERS,
  sort: 'newest',
}));

export function setHousingCity(city: City): void {
  useHousingSearchStore.setState({ city });
}

export function setHousingSort(sort: ListingSort): void {
  useHousingSearchStore.setState({ sort });
}

export function updateHousingFilters(changes: Partial<HousingFilters>): void {
  useHousingSearchStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}
