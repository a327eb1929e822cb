import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { Page } from '../../types/data';
import { getRecordKey, refreshLists } from '../listCache';
import { useCurrentUser } from '../profile/useCurrentUser';
import { useVisibilityFilter, type OwnedRow } from '../useVisibilityFilter';

type RowFilter = (row: OwnedRow) => boolean;

function isPagedData(data: unknown): data is InfiniteData<Page<OwnedRow>> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Filters a paged list, a live list or one record. Returns `data` itself when nothing is omitted. */
function omitBlockedRows(data: object, isVisible: RowFilter): object | null {
  if (isPagedData(data)) {
    if (data.pages.every((page) => page.rows.every(isVisible))) return data;
    const pages = data.pages.map((page) => ({ ...page, rows: page.rows.filter(isVisible) }));
    return { ...data, pages };
  }
  if (!Array.isArray(data)) return isVisible(data as OwnedRow) ? data : null;
  const rows = data as OwnedRow[];
  return rows.every(isVisible) ? rows : rows.filter(isVisible);
}

/** Memoized, because the whole cache is dehydrated on each change to any query. */
function createDataFilter(isVisible: RowFilter) {
  const resultsByData = new WeakMap<object, object | null>();
  return (data: unknown) => {
    if (typeof data !== 'object' || data === null) return data;
    if (!resultsByData.has(data)) resultsByData.set(data, omitBlockedRows(data, isVisible));
    return resultsByData.get(data);
  };
}

/**
 * Keeps blocked users' rows out of the stored cache, evicts them from the paged lists and details,
 * and reloads those lists when a block ends. In memory a live list stays whole: its length tells
 * whether it has another page, and its listener would not deliver an evicted row again.
 */
export function useBlockedRowEviction() {
  const queryClient = useQueryClient();
  const isVisible = useVisibilityFilter();
  const { blockedIds, blockedByIds } = useCurrentUser();
  const previousUserIds = useRef<string[]>([]);

  useEffect(() => {
    const hasEndedBlock = previousUserIds.current.some((id) => isVisible({ id, ownerId: id }));
    previousUserIds.current = [...blockedIds, ...blockedByIds];
    const filterData = createDataFilter(isVisible);
    queryClient.setDefaultOptions({
      ...queryClient.getDefaultOptions(),
      dehydrate: { serializeData: filterData },
    });
    queryClient.removeQueries({
      queryKey: getRecordKey([]),
      predicate: ({ state }) => filterData(state.data) !== state.data,
    });
    for (const query of queryClient.getQueryCache().getAll()) {
      const { data } = query.state;
      const isPaged = isPagedData(data);
      // Setting the state also makes the persister save, even when `data` is unchanged.
      if (filterData(data) !== data) query.setState({ data: isPaged ? filterData(data) : data });
      if (isPaged && hasEndedBlock) void refreshLists(queryClient, query.queryKey);
    }
  }, [queryClient, isVisible, blockedIds, blockedByIds]);
}
