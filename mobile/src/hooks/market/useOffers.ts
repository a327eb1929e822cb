import { useMemo } from 'react';
import {
  observeBuyerOffers,
  observeItemOffers,
  observeOffer,
} from '../../services/market/offerQueries';
import { useUserId } from '../auth/useUserId';
import { useLiveList, useLiveQuery } from '../useLiveQuery';
import { useVisibilityFilter } from '../useVisibilityFilter';

/** Undefined while loading or when `buyerId` is null, and null when there is no offer. */
export function useOffer(itemId: string, buyerId: string | null) {
  const subscribe = buyerId === null ? null : observeOffer(itemId, buyerId);
  return useLiveQuery(['offer', itemId, buyerId], subscribe).data;
}

export function useItemOffers(itemId: string) {
  const isVisible = useVisibilityFilter();
  const list = useLiveList(['itemOffers', itemId], (maxCount) =>
    observeItemOffers(itemId, maxCount),
  );
  return { ...list, data: list.data?.filter(isVisible) };
}

/** All of a buyer's offers share one document id, so each row is identified by its item. */
export function useOwnOffers() {
  const userId = useUserId();
  const isVisible = useVisibilityFilter();
  const list = useLiveList(['ownOffers'], (maxCount) => observeBuyerOffers(userId, maxCount));
  const data = useMemo(
    () =>
      list.data
        ?.map((offer) => ({ id: offer.itemId, ownerId: offer.sellerId, offer }))
        .filter(isVisible),
    [list.data, isVisible],
  );
  return { ...list, data };
}
