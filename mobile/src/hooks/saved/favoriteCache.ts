import type { SavedTargetType } from '@cortile/domain';
import { queryOptions, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { fetchFavoriteIds } from '../../services/saved/favoriteService';
import type { Page } from '../../types/data';
import { LISTINGS_KEY } from '../housing/useListings';
import { findListRow, getRecordKey, replaceListRow } from '../listCache';
import { ITEMS_KEY } from '../market/useItems';

type Row = { id: string };

const LIST_KEYS = { listing: LISTINGS_KEY, item: ITEMS_KEY };
const EMPTY_PAGE: Page<Row> = { rows: [], nextCursor: null };

/** Under the prefix of the target's lists, so a detail screen starts from its rows and updates them. */
export function getFavoriteListKey(targetType: SavedTargetType) {
  return [...LIST_KEYS[targetType], 'favorites'];
}

export function getFavoriteIdsOptions(userId: string, targetType: SavedTargetType) {
  return queryOptions({
    queryKey: ['favoriteIds', targetType],
    queryFn: () => fetchFavoriteIds(userId, targetType),
    meta: { isPinned: true },
  });
}

/** Applies a saved change to the cached Saved list, so that the list is right offline too. */
export function updateFavoriteList(
  queryClient: QueryClient,
  targetType: SavedTargetType,
  targetId: string,
  isFavorite: boolean,
): void {
  const queryKey = getFavoriteListKey(targetType);
  const target =
    findListRow<Row>(queryClient, LIST_KEYS[targetType], targetId) ??
    queryClient.getQueryData<Row | null>(getRecordKey(LIST_KEYS[targetType], targetId));
  replaceListRow(queryClient, queryKey, targetId, null);
  if (isFavorite && target) {
    queryClient.setQueryData<InfiniteData<Page<Row>>>(queryKey, (data) => {
      const [firstPage = EMPTY_PAGE, ...otherPages] = data?.pages ?? [];
      return {
        pages: [{ ...firstPage, rows: [target, ...firstPage.rows] }, ...otherPages],
        pageParams: data?.pageParams ?? [null],
      };
    });
  }
  // A fetch that began before the write would restore the previous rows, so it is restarted.
  const refetchType = queryClient.isFetching({ queryKey }) > 0 ? 'all' : 'none';
  void queryClient.invalidateQueries({ queryKey, refetchType });
}
