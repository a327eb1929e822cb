import { useEffect } from 'react';
import { useIsOnline } from '../useIsOnline';
import { useOutbox } from './useOutbox';

/** Delivers queued messages while the account is signed in and online, whichever screen is open. */
export function useOutboxDelivery(): void {
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) void outbox.startDelivery();
    return outbox.stopDelivery;
  }, [isOnline, outbox]);
}
