import { MINUTE_MS } from '@cortile/domain';
import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryKey } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { AppState } from 'react-native';
import type { ListState, Page, PageCursor } from '../types/data';
import { fillPage } from '../utils/fillPage';
import { refreshLists } from './listCache';
import { useVisibilityFilter, type OwnedRow } from './useVisibilityFilter';

type PagedListOptions = {
  /**
   * For a key that changes as the user types. The previous rows stay until the next ones arrive,
   * and results are not stored, where they would evict the browsed lists.
   */
  isTextSearch?: boolean;
};

const TEXT_SEARCH_OPTIONS = {
  gcTime: MINUTE_MS,
  meta: { isTransient: true },
  placeholderData: keepPreviousData,
};

/** A cursor-paged list without blocked users' rows. `fetchPage` may itself drop rows. */
export function usePagedList<Row extends OwnedRow>(
  queryKey: QueryKey,
  fetchPage: (cursor: PageCursor | null) => Promise<Page<Row>>,
  { isTextSearch }: PagedListOptions = {},
): ListState<Row> {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const isVisible = useVisibilityFilter();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fillPage(fetchPage, pageParam, isVisible),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchOnReconnect: ({ state }) => (state.data?.pages.length ?? 0) <= 1,
    ...(isTextSearch && TEXT_SEARCH_OPTIONS),
  });
  // Offline the fetch is paused, and another key's rows must not pass for its result.
  const pages = query.isPlaceholderData && query.isPaused ? undefined : query.data?.pages;

  // A longer list is left alone: refreshing it would lose the reader's scroll position.
  const handleFocus = useEffectEvent(() => {
    if (pages?.length !== 1 || !navigation.isFocused()) return;
    void queryClient.refetchQueries(
      { queryKey, exact: true, stale: true },
      { cancelRefetch: false },
    );
  });
  useEffect(() => {
    const removeFocusListener = navigation.addListener('focus', () => handleFocus());
    const appStateListener = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleFocus();
    });
    return () => {
      removeFocusListener();
      appStateListener.remove();
    };
  }, [navigation]);

  const data = useMemo(() => {
    // An edit can move a row across a cursor, which would list it twice.
    const rowsById = new Map(pages?.flatMap((page) => page.rows).map((row) => [row.id, row]));
    return pages && [...rowsById.values()].filter(isVisible);
  }, [pages, isVisible]);

  return {
    data,
    error: query.error,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    refetch: () => refreshLists(queryClient, queryKey),
    fetchNextPage() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
