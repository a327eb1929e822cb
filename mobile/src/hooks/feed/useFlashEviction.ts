import { MINUTE_MS } from '@cortile/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsAppActive } from '../useIsAppActive';
import { removeExpiredFlashes, removeOrphanedComments } from './postCache';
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
    let timeout: ReturnType<typeof setTimeout>;
    const evictFlashes = () => {
      const now = Date.now() + offsetMs;
      const nextExpiryTime = removeExpiredFlashes(queryClient, now);
      removeOrphanedComments(queryClient);
      // A Flash that is cached later can expire before `nextExpiryTime`.
      timeout = setTimeout(evictFlashes, Math.min(nextExpiryTime - now, MINUTE_MS));
    };
    evictFlashes();
    return () => clearTimeout(timeout);
  }, [queryClient, isAppActive, offsetMs]);
}
