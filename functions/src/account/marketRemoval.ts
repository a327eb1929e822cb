import { getUnhiddenItemStatus, toRecord, type MarketItem, type Offer } from '@cortile/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { deleteWithSubcollections } from '../common/paging';
import type { Services } from '../common/services';
import { readMarketState, writeTransition } from '../market/marketState';
import { createNotification } from '../notifications/createNotification';

/** No profile has this id, so the app shows it as "Deleted user". */
const ANONYMOUS_ACTOR_ID = 'deleted-user';

function notifyOfRelease(services: Services, recipientId: string, item: MarketItem, at: number) {
  return createNotification(services, recipientId, {
    id: `reservationReleased_${item.id}_${at}`,
    kind: 'reservationReleased',
    actorId: ANONYMOUS_ACTOR_ID,
    targetType: 'item',
    targetId: item.id,
    subject: item.ownerId === recipientId ? item.title : '',
  });
}

export async function removeItems(services: Services, documents: QueryDocumentSnapshot[]) {
  for (const item of documents.map(toRecord<MarketItem>)) {
    if (item.reservedForId && getUnhiddenItemStatus(item) === 'reserved') {
      await notifyOfRelease(services, item.reservedForId, item, item.createdAt);
    }
  }
  await deleteWithSubcollections(services.db, documents);
}

/** Deletes the offer without withdrawing it first: that event's notification would hold the uid. */
async function removeOffer(services: Services, document: QueryDocumentSnapshot): Promise<void> {
  const { db } = services;
  const { itemId, buyerId, sellerId, createdAt } = toRecord<Offer>(document);
  const releasedItem = await db.runTransaction(async (transaction) => {
    const state = await readMarketState(services, transaction, { itemId });
    transaction.delete(document.ref);
    if (state?.item.reservedForId !== buyerId) return null;
    if (getUnhiddenItemStatus(state.item) === 'sold') {
      transaction.update(db.doc(`marketItems/${itemId}`), { reservedForId: null });
      return null;
    }
    await writeTransition(services, transaction, 'withdrawReservation', state);
    return state.item;
  });
  if (releasedItem) await notifyOfRelease(services, sellerId, releasedItem, createdAt);
}

export function removeOffers(services: Services, documents: QueryDocumentSnapshot[]) {
  return Promise.all(documents.map((document) => removeOffer(services, document)));
}
