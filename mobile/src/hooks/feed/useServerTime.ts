import { getNextExpiryTime, MINUTE_MS, type Post } from '@cortile/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { fetchClockOffset } from '../../services/feed/flashService';

/** With `isCacheOnly`, it never calls the server. */
export function useClockOffset({ isCacheOnly = false } = {}) {
  return useQuery({
    queryKey: ['clockOffset'],
    queryFn: fetchClockOffset,
    enabled: !isCacheOnly,
    staleTime: 10 * MINUTE_MS,
    meta: { isPinned: true },
  });
}

/** The server's time. It advances every minute, and at the moment that one of `posts` expires. */
export function useServerTime(posts: readonly Post[] = []): number {
  const { data: offsetMs = 0 } = useClockOffset();
  // An object, so that a tick which reads the same millisecond still schedules the next one.
  const [tick, setTick] = useState(() => ({ deviceTime: Date.now() }));
  const now = tick.deviceTime + offsetMs;
  const nextTickTime = Math.min(now + MINUTE_MS, getNextExpiryTime(posts, now)) - offsetMs;

  useEffect(() => {
    const handleTick = () => setTick({ deviceTime: Date.now() });
    const timeout = setTimeout(handleTick, nextTickTime - Date.now());
    // Timers are suspended in the background.
    const appStateListener = AppState.addEventListener('change', handleTick);
    return () => {
      clearTimeout(timeout);
      appStateListener.remove();
    };
  }, [tick, nextTickTime]);

  return now;
}
