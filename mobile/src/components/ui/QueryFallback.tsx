import { useIsOnline } from '../../hooks/useIsOnline';
import type { QueryState } from '../../types/data';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

type Props = Readonly<{ query: QueryState<unknown>; skeletonHeights?: readonly number[] }>;

/** What a query without data shows: a skeleton, or the reason with Retry. */
export function QueryFallback({ query, skeletonHeights = [240, 56, 120] }: Props) {
  const isOnline = useIsOnline();
  if (isOnline && !query.error) return <Skeleton heights={skeletonHeights} />;
  return <ErrorState error={query.error} onRetry={query.refetch} />;
}
