import { AppError, getOfferStatus, isValidOfferTerms, toRecordOrNull } from '@cortile/domain';
import type { MarketItem, Offer, OfferTarget, OfferTerms } from '@cortile/domain';
import { serverTimestamp } from 'firebase/firestore';
import { callFunction } from '../firebase/callFunction';
import { updateDocument } from '../firebase/firestore';
import { runLimitedWrite } from '../firebase/limitedWrite';
import { getOfferReference } from './offerQueries';

function isPendingWithTerms(offer: Offer, { amount, isSwap, note }: OfferTerms): boolean {
  const hasSameTerms = offer.amount === amount && offer.isSwap === isSwap && offer.note === note;
  return hasSameTerms && getOfferStatus(offer, Date.now()) === 'pending';
}

function toOfferTarget({ itemId, buyerId, createdAt }: Offer): OfferTarget {
  return { itemId, buyerId, expectedCreatedAt: createdAt };
}

/** Repeating an offer whose acknowledgement was lost succeeds and writes nothing. */
export async function makeOffer(item: MarketItem, buyerId: string, terms: OfferTerms) {
  if (!isValidOfferTerms(terms, item)) {
    throw new AppError('invalid_input', `The terms of the offer on item ${item.id} are invalid.`);
  }
  const reference = getOfferReference(item.id, buyerId);
  const writer = { limitName: 'offers', userId: buyerId } as const;
  await runLimitedWrite(writer, async (transaction) => {
    const storedOffer = toRecordOrNull<Offer>(await transaction.get(reference));
    if (storedOffer && isPendingWithTerms(storedOffer, terms)) return;
    transaction.set(reference, {
      ...terms,
      itemId: item.id,
      buyerId,
      sellerId: item.ownerId,
      status: 'pending',
      createdAt: serverTimestamp(),
    });
  });
}

export function withdrawOffer({ itemId, buyerId }: Offer) {
  return updateDocument(getOfferReference(itemId, buyerId), { status: 'withdrawn' });
}

/** Returns the id of the conversation between seller and buyer. */
export async function acceptOffer(offer: Offer): Promise<string> {
  return (await callFunction('acceptOffer', toOfferTarget(offer))).conversationId;
}

export function declineOffer(offer: Offer) {
  return callFunction('declineOffer', toOfferTarget(offer));
}

export function releaseReservation(offer: Offer) {
  return callFunction('releaseReservation', toOfferTarget(offer));
}
