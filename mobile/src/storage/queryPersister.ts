import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { Page } from '../types/data';
import { getAccountStorage } from './accountStorage';
import { QUERY_CACHE_KEY } from './queryCacheStorage';

// Android reads at most 2 MB from one entry, and a UTF-16 unit takes up to 3 bytes.
export const MAX_CACHE_LENGTH = 600_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isPagedData(data: unknown): data is InfiniteData<Page<unknown>> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps a list's first page without its cursor, and the data of a query whose refresh failed. */
function compactQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const compactState = isPagedData(data) && {
    data: { pages: [{ rows: data.pages[0]?.rows ?? [], nextCursor: null }], pageParams: [null] },
  };
  return {
    ...query,
    state: {
      ...query.state,
      ...compactState,
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
      isInvalidated: true,
    },
  };
}

/** Stores pinned queries, then the most recent ones, up to `MAX_CACHE_LENGTH`. */
export function serializeCache(client: PersistedClient): string {
  const getPriority = ({ meta, state }: PersistedQuery) =>
    meta?.isPinned ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
  let totalLength = 0;
  const queries = client.clientState.queries
    .map(compactQuery)
    .sort((first, second) => getPriority(second) - getPriority(first))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (totalLength + length > MAX_CACHE_LENGTH) return false;
      totalLength += length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createQueryPersister(userId: string) {
  return createAsyncStoragePersister({
    storage: getAccountStorage(userId),
    key: QUERY_CACHE_KEY,
    serialize: serializeCache,
  });
}
