import { useQueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { Page } from '../../types/data';
import { getRecordKey, refreshLists } from '../listCache';
import { useCurrentUser } from '../profile/useCurrentUser';
import { useVisibilityFilter, type OwnedRow } from '../useVisibilityFilter';

function getPagedData({ state: { data } }: Query) {
  const isPaged = typeof data === 'object' && data !== null && 'pageParams' in data;
  return isPaged ? (data as InfiniteData<Page<OwnedRow>>) : null;
}

/**
 * Evicts a blocked user's rows from the cached lists and details, and reloads the lists when a block
 * ends. A live list is left to its listener, which would not deliver an evicted row again.
 */
export function useBlockedRowEviction() {
  const queryClient = useQueryClient();
  const isVisible = useVisibilityFilter();
  const { blockedIds, blockedByIds } = useCurrentUser();
  const previousUserIds = useRef<string[]>([]);

  useEffect(() => {
    const hasEndedBlock = previousUserIds.current.some((id) => isVisible({ id, ownerId: id }));
    previousUserIds.current = [...blockedIds, ...blockedByIds];
    queryClient.removeQueries({
      queryKey: getRecordKey([]),
      predicate: ({ state }) => !!state.data && !isVisible(state.data as OwnedRow),
    });
    for (const query of queryClient.getQueryCache().getAll()) {
      const data = getPagedData(query);
      if (!data) continue;
      if (data.pages.some((page) => !page.rows.every(isVisible))) {
        const pages = data.pages.map((page) => ({ ...page, rows: page.rows.filter(isVisible) }));
        query.setState({ data: { ...data, pages } });
      }
      if (hasEndedBlock) void refreshLists(queryClient, query.queryKey);
    }
  }, [queryClient, isVisible, blockedIds, blockedByIds]);
}
