import { MINUTE_MS } from '@cortile/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsAppActive } from '../useIsAppActive';
import { removeExpiredFlashes, removeOrphanedComments, subscribeToFlashWrites } from './postCache';
import { useClockOffset } from './useServerTime';

/** Removes each Flash from the cache, and so from the device's storage, when it expires. */
export function useFlashEviction(): void {
  const queryClient = useQueryClient();
  // Timers are suspended in the background, so the effect restarts on every return.
  const isAppActive = useIsAppActive();
  const { data: offsetMs } = useClockOffset({ isCacheOnly: true });

  useEffect(() => {
    // An uncorrected clock that runs fast would remove Flashes that are still live.
    if (!isAppActive || offsetMs === undefined) return undefined;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const scheduleEviction = (delayMs: number) => {
      clearTimeout(timeout);
      timeout = setTimeout(evictFlashes, delayMs);
    };
    const evictFlashes = () => {
      const now = Date.now() + offsetMs;
      const nextExpiryTime = removeExpiredFlashes(queryClient, now);
      removeOrphanedComments(queryClient);
      scheduleEviction(Math.min(nextExpiryTime - now, MINUTE_MS));
    };
    evictFlashes();
    // A listener's late snapshot can write an evicted Flash back.
    const unsubscribe = subscribeToFlashWrites(queryClient, () => scheduleEviction(0));
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [queryClient, isAppActive, offsetMs]);
}
