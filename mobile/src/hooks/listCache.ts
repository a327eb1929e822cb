import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Page } from '../types/data';

// `listKey` is a prefix: each function acts on every paged list under it.
type PagedData<Row> = InfiniteData<Page<Row>>;

/** The key of `useLiveRecord`. Without `recordId`, the prefix of every record of those lists. */
export function getRecordKey(listKey: QueryKey, recordId?: string): QueryKey {
  return ['record', ...listKey, ...(recordId ? [recordId] : [])];
}

/** Drops all but the first page before refetching, so that a refresh costs one page. */
export function refreshLists(queryClient: QueryClient, listKey: QueryKey): Promise<void> {
  queryClient.setQueriesData<PagedData<unknown>>(
    { queryKey: listKey },
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
  return queryClient.invalidateQueries({ queryKey: listKey });
}

export function findListRow<Row extends { id: string }>(
  queryClient: QueryClient,
  listKey: QueryKey,
  rowId: string,
): Row | undefined {
  return queryClient
    .getQueriesData<PagedData<Row>>({ queryKey: listKey })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.rows) ?? [])
    .find((row) => row.id === rowId);
}

/** Replaces a row in the lists that hold it, or removes it when `replacement` is null. */
export function replaceListRow<Row extends { id: string }>(
  queryClient: QueryClient,
  listKey: QueryKey,
  rowId: string,
  replacement: Row | null,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: listKey })) {
    const data = query.state.data as PagedData<Row> | undefined;
    if (!data?.pages.some((page) => page.rows.some((row) => row.id === rowId))) continue;
    const pages = data.pages.map((page) => ({
      ...page,
      rows: page.rows.flatMap((row) => (row.id === rowId ? (replacement ?? []) : row)),
    }));
    // setQueryData would also mark the list as fresh, and its other rows are not.
    query.setState({ data: { ...data, pages } });
  }
}
