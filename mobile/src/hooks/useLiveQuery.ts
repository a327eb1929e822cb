import { PAGE_SIZE } from '@cortile/domain';
import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryKey, QueryMeta } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ListState, QueryState, Subscribe } from '../types/data';

type LiveQueryOptions = {
  meta?: QueryMeta;
  /** Restarts the listener when it changes, and keeps the cached value meanwhile. */
  restartKey?: string | number;
};

/**
 * Shows the cached value at once, and keeps it current from a listener while mounted. As with any
 * query, `queryKey` must hold every value that `subscribe` depends on. Null disables the listener.
 */
export function useLiveQuery<Value>(
  queryKey: QueryKey,
  subscribe: Subscribe<Value> | null,
  { meta, restartKey }: LiveQueryOptions = {},
): QueryState<Value> & { isLive: boolean } {
  const queryClient = useQueryClient();
  const { data } = useQuery<Value>({ queryKey, queryFn: skipToken, meta });
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<{ listenerId: string; error: unknown }>();
  const listenerId = hashKey([queryKey, restartKey, attemptCount, subscribe !== null]);

  const startListener = useEffectEvent(() =>
    subscribe?.({
      next(value) {
        queryClient.setQueryData(queryKey, value);
        setOutcome((previous) =>
          previous?.listenerId === listenerId && !previous.error
            ? previous
            : { listenerId, error: null },
        );
      },
      error: (error) => setOutcome({ listenerId, error }),
    }),
  );
  useEffect(() => startListener(), [listenerId]);

  const currentOutcome = outcome?.listenerId === listenerId ? outcome : undefined;
  return {
    data,
    error: currentOutcome?.error,
    isLive: currentOutcome?.error === null,
    refetch: () => setAttemptCount(attemptCount + 1),
  };
}

/** A live list whose listener's limit grows by one page at a time. */
export function useLiveList<Row>(
  queryKey: QueryKey,
  observeRows: (maxCount: number) => Subscribe<Row[]>,
): ListState<Row> {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const query = useLiveQuery(queryKey, observeRows(maxCount), { restartKey: maxCount });
  const hasNextPage = query.isLive && (query.data?.length ?? 0) >= maxCount;
  return {
    ...query,
    hasNextPage,
    isFetchingNextPage: maxCount > PAGE_SIZE && !query.isLive && !query.error,
    fetchNextPage() {
      if (hasNextPage) setMaxCount(maxCount + PAGE_SIZE);
    },
  };
}
