import { PAGE_SIZE } from '@cortile/domain';
import { useMemo, useState } from 'react';
import type { ListState } from '../../types/data';

/** About as many messages as FlashList renders above the viewport. */
const BATCH_SIZE = 8;

/**
 * Prepends older rows one batch at a time, and fetches one page ahead of them.
 * FlashList renders every prepended row before it restores the scroll position, and a whole page
 * would displace the visible rows, which would then render again in the same frame.
 */
export function useBatchedHistory<Row extends { id: string }>(
  list: ListState<Row>,
): ListState<Row> {
  const [anchorId, setAnchorId] = useState<string>();
  const anchorIndex = list.data?.findIndex(({ id }) => id === anchorId) ?? -1;
  const hiddenCount = Math.max(0, anchorIndex - BATCH_SIZE);
  const data = useMemo(() => list.data?.slice(hiddenCount), [list.data, hiddenCount]);
  return {
    ...list,
    data,
    hasNextPage: hiddenCount > 0 || list.hasNextPage,
    isFetchingNextPage: hiddenCount === 0 && list.isFetchingNextPage,
    fetchNextPage() {
      setAnchorId(data?.[0]?.id);
      if (hiddenCount <= PAGE_SIZE) list.fetchNextPage();
    },
  };
}
