import type { Post } from '@cortile/domain';
import { limit, orderBy, where } from 'firebase/firestore';
import type { Subscribe } from '../../types/data';
import { toAppError } from '../../utils/toAppError';
import { callFunction } from '../firebase/callFunction';
import { observeRecords } from '../firebase/queries';
import { buildVisiblePostQuery } from './postQueries';

/** The milliseconds to add to the device's time to get the server's. */
export async function fetchClockOffset(): Promise<number> {
  const { now } = await callFunction('getServerTime', {});
  return now - Date.now();
}

/**
 * The rules refuse a bound on `expiresAt` that is more than a few minutes old, which a running
 * listener's becomes. Such a listener is replaced by one with a current bound.
 */
export function observeFlashes(clockOffsetMs: number, maxCount: number): Subscribe<Post[]> {
  return (observer) => {
    function startListener() {
      let hasDelivered = false;
      const flashQuery = buildVisiblePostQuery(
        'flash',
        where('expiresAt', '>', new Date(Date.now() + clockOffsetMs)),
        orderBy('expiresAt', 'desc'),
        limit(maxCount),
      );
      return observeRecords<Post>(flashQuery)({
        next(flashes) {
          hasDelivered = true;
          observer.next(flashes);
        },
        error(error) {
          if (hasDelivered && toAppError(error).code === 'not_allowed')
            stopListener = startListener();
          else observer.error(error);
        },
      });
    }
    let stopListener = startListener();
    return () => stopListener();
  };
}
