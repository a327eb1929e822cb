import type { HousingSearch } from '@cortile/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import {
  fetchListingCount,
  fetchListingPage,
  fetchOwnerListingPage,
  MAX_LISTING_COUNT,
  observeListing,
} from '../../services/housing/listingQueries';
import { useUserId } from '../auth/useUserId';
import { useDebouncedValue } from '../useDebouncedValue';
import { useLiveRecord } from '../useLiveRecord';
import { usePagedList } from '../usePagedList';

export const LISTINGS_KEY = ['listings'] as const;

export function useListings(search: HousingSearch) {
  return usePagedList([...LISTINGS_KEY, 'search', search], (cursor) =>
    fetchListingPage(search, cursor),
  );
}

export function useOwnerListings(ownerId: string) {
  const isSelf = ownerId === useUserId();
  return usePagedList([...LISTINGS_KEY, 'owner', ownerId], (cursor) =>
    fetchOwnerListingPage(ownerId, isSelf ? ['active', 'taken', 'hidden'] : ['active'], cursor),
  );
}

export function useListing(listingId: string) {
  return useLiveRecord(LISTINGS_KEY, listingId, observeListing(listingId));
}

/** `search` must be memoized. Returns undefined while the count is not that of `search`. */
export function useListingCount(search: HousingSearch | null) {
  const debouncedSearch = useDebouncedValue(search);
  const { data: count } = useQuery({
    queryKey: ['listingCount', debouncedSearch],
    queryFn: debouncedSearch ? () => fetchListingCount(debouncedSearch) : skipToken,
    gcTime: 0,
    meta: { isTransient: true },
  });
  if (count === undefined || search !== debouncedSearch) return undefined;
  return { count, isCapped: count >= MAX_LISTING_COUNT };
}
