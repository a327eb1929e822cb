import type { Offer } from '@cortile/domain';
import { collectionGroup, limit, orderBy, query, where } from 'firebase/firestore';
import { getCollectionReference, getDatabase, getDocumentReference } from '../firebase/firestore';
import { observeRecord, observeRecords } from '../firebase/queries';

export function getOfferReference(itemId: string, buyerId: string) {
  return getDocumentReference('marketItems', itemId, 'offers', buyerId);
}

export function observeOffer(itemId: string, buyerId: string) {
  return observeRecord<Offer>(getOfferReference(itemId, buyerId));
}

export function observeItemOffers(itemId: string, maxCount: number) {
  const offers = getCollectionReference('marketItems', itemId, 'offers');
  return observeRecords<Offer>(query(offers, orderBy('createdAt', 'desc'), limit(maxCount)));
}

export function observeBuyerOffers(buyerId: string, maxCount: number) {
  return observeRecords<Offer>(
    query(
      collectionGroup(getDatabase(), 'offers'),
      where('buyerId', '==', buyerId),
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    ),
  );
}
