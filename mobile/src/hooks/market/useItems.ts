import { LISTED_ITEM_STATUSES, type MarketSearch } from '@cortile/domain';
import { fetchItemPage, fetchOwnerItemPage, observeItem } from '../../services/market/itemQueries';
import { useUserId } from '../auth/useUserId';
import { useLiveRecord } from '../useLiveRecord';
import { usePagedList } from '../usePagedList';

export const ITEMS_KEY = ['items'] as const;

const OWN_ITEM_STATUSES = [...LISTED_ITEM_STATUSES, 'sold', 'hidden'] as const;

export function useItems(search: MarketSearch) {
  return usePagedList([...ITEMS_KEY, 'search', search], (cursor) => fetchItemPage(search, cursor), {
    isTextSearch: search.text !== '',
  });
}

export function useOwnerItems(ownerId: string) {
  const statuses = ownerId === useUserId() ? OWN_ITEM_STATUSES : LISTED_ITEM_STATUSES;
  return usePagedList([...ITEMS_KEY, 'owner', ownerId], (cursor) =>
    fetchOwnerItemPage(ownerId, statuses, cursor),
  );
}

export function useItem(itemId: string) {
  return useLiveRecord(ITEMS_KEY, itemId, observeItem(itemId));
}
