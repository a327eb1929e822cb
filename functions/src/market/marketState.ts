import { MARKET_TRANSITIONS, toRecordOrNull } from '@cortile/domain';
import type { MarketAction, MarketItem, MarketState, Offer } from '@cortile/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { Services } from '../common/services';

/** Locks the item first, which serializes every transition on it. Null when the item is gone. */
export async function readMarketState(
  { clock, db }: Services,
  transaction: Transaction,
  { itemId, buyerId }: { itemId: string; buyerId?: string },
): Promise<MarketState | null> {
  const itemReference = db.doc(`marketItems/${itemId}`);
  const item = toRecordOrNull<MarketItem>(await transaction.get(itemReference));
  if (!item || item.status === 'deleted') return null;
  const offer = buyerId
    ? toRecordOrNull<Offer>(await transaction.get(itemReference.collection('offers').doc(buyerId)))
    : null;
  return { item, offer, now: clock.now() };
}

/** Writes the transition of `action`, which the caller has checked against `state`. */
export async function writeTransition(
  { db }: Services,
  transaction: Transaction,
  action: MarketAction,
  { item, offer, now }: MarketState,
): Promise<void> {
  const transition = MARKET_TRANSITIONS[action];
  const itemStatus = transition.item.to;
  const itemReference = db.doc(`marketItems/${item.id}`);
  const offers = itemReference.collection('offers');

  if (itemStatus === 'reserved' || itemStatus === 'sold') {
    const pendingOffers = await transaction.get(offers.where('status', '==', 'pending'));
    for (const { id, ref } of pendingOffers.docs) {
      if (id !== offer?.id) transaction.update(ref, { status: 'declined' });
    }
  }
  if (offer && transition.offer) {
    transaction.update(offers.doc(offer.id), { status: transition.offer.to });
  }
  if (!itemStatus) return;
  transaction.update(itemReference, {
    ...(item.status !== 'hidden' && { status: itemStatus }),
    ...(itemStatus === 'available' && { reservedForId: null }),
    ...(itemStatus === 'reserved' && { reservedForId: offer?.buyerId }),
    ...(itemStatus === 'sold' && { soldAt: Timestamp.fromMillis(now) }),
  });
}
