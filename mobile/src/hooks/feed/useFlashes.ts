import { isPostExpired, MINUTE_MS, type Post } from '@cortile/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { observeFlashes } from '../../services/feed/flashService';
import { useIsOnline } from '../useIsOnline';
import { useLiveList } from '../useLiveQuery';
import { useVisibilityFilter } from '../useVisibilityFilter';
import { FLASHES_KEY } from './postCache';
import { useClockOffset, useServerTime } from './useServerTime';

/** The unexpired Flashes that `useFlashListener` has loaded, newest first. */
export function useFlashes() {
  const isVisible = useVisibilityFilter();
  const { data } = useQuery<Post[]>({ queryKey: FLASHES_KEY, queryFn: skipToken });
  const now = useServerTime(data);
  return { now, flashes: data?.filter((flash) => isVisible(flash) && !isPostExpired(flash, now)) };
}

export function useFlashListener() {
  const isOnline = useIsOnline();
  const { data: offsetMs = 0, isFetching, refetch: refetchOffset } = useClockOffset();
  const list = useLiveList(FLASHES_KEY, (maxCount) => observeFlashes(offsetMs, maxCount));

  // The listener's bound is wrong once the clock is corrected, and may be too old after an outage.
  const boundKey = `${Math.round(offsetMs / MINUTE_MS)}/${isOnline}`;
  const [listenerBoundKey, setListenerBoundKey] = useState(boundKey);
  if (listenerBoundKey !== boundKey) {
    setListenerBoundKey(boundKey);
    list.refetch();
  }

  return {
    hasFailed: isOnline && !isFetching && !!list.error,
    fetchNextPage: list.fetchNextPage,
    restartListener: () => {
      void refetchOffset();
      list.refetch();
    },
  };
}
