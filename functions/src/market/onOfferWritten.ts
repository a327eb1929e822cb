import { getUnhiddenItemStatus, toRecordOrNull } from '@cortile/domain';
import type { MarketItem, NotificationKind, Offer } from '@cortile/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { defineWriteTrigger } from '../common/defineTrigger';
import { countDirectWrite } from '../common/writeLimit';
import type { Services } from '../common/services';
import { createNotification } from '../notifications/createNotification';
import { readMarketState, writeTransition } from './marketState';

function getNotificationKind(before: Offer | null, after: Offer): NotificationKind | null {
  if (before?.createdAt !== after.createdAt) {
    return after.status === 'pending' ? 'offerReceived' : null;
  }
  if (before.status === after.status) return null;
  if (before.status === 'accepted') return 'reservationReleased';
  if (after.status === 'accepted') return 'offerAccepted';
  return after.status === 'declined' ? 'offerDeclined' : null;
}

/**
 * Declines an offer that passed the rules just before its item was reserved or sold, and so was
 * missed by that transaction. Returns the item, or null when it is gone.
 */
function declineLateOffer(services: Services, offer: Offer): Promise<MarketItem | null> {
  return services.db.runTransaction(async (transaction) => {
    const state = await readMarketState(services, transaction, offer);
    if (state?.offer?.status === 'pending' && getUnhiddenItemStatus(state.item) !== 'available') {
      await writeTransition(services, transaction, 'declineOffer', state);
    }
    return state?.item ?? null;
  });
}

function deletePendingOffer(reference: DocumentReference, createdAt: number): Promise<void> {
  return reference.firestore.runTransaction(async (transaction) => {
    const offer = toRecordOrNull<Offer>(await transaction.get(reference));
    if (offer?.status === 'pending' && offer.createdAt === createdAt) transaction.delete(reference);
  });
}

export const onOfferWritten = defineWriteTrigger<Offer>(
  'marketItems/{itemId}/offers/{buyerId}',
  async (services, { reference, before, after }) => {
    const kind = after && getNotificationKind(before, after);
    if (!after || !kind) return;
    const write = { userId: after.buyerId, reference, createdAt: after.createdAt };
    if (kind === 'offerReceived' && (await countDirectWrite(services, 'offers', write)) > 0) {
      await deletePendingOffer(reference, after.createdAt);
      return;
    }
    const item = await declineLateOffer(services, after);
    if (!item) return;
    const { buyerId, sellerId, status, createdAt } = after;
    const isBuyerAction = status === 'pending' || status === 'withdrawn';
    await createNotification(services, isBuyerAction ? sellerId : buyerId, {
      id: [kind, item.id, buyerId, createdAt].join('_'),
      kind,
      actorId: isBuyerAction ? buyerId : sellerId,
      targetType: 'item',
      targetId: item.id,
      subject: item.title,
    });
  },
);
