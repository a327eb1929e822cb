import { isMarketActionAllowed, toRecord, type MarketRole, type Offer } from '@cortile/domain';
import { forEachPage } from '../common/paging';
import type { Services } from '../common/services';
import { readMarketState, writeTransition } from './marketState';

const CLOSING_ACTIONS = [
  'withdrawOffer',
  'withdrawReservation',
  'declineOffer',
  'unreserveItem',
] as const;

const ROLE_FIELDS = [
  { role: 'buyer', userField: 'buyerId', otherUserField: 'sellerId' },
  { role: 'seller', userField: 'sellerId', otherUserField: 'buyerId' },
] as const;

function closeOffer(services: Services, role: MarketRole, offer: Offer): Promise<void> {
  return services.db.runTransaction(async (transaction) => {
    const state = await readMarketState(services, transaction, offer);
    if (!state) return;
    const action = CLOSING_ACTIONS.find((name) => isMarketActionAllowed(name, role, state));
    if (action) await writeTransition(services, transaction, action, state);
  });
}

/**
 * Releases the reservations and closes the pending offers in which `userId` is buyer or seller; with
 * `otherUserId`, only those between the two. Completed sales stay. Safe to repeat.
 */
export async function closeUserOffers(
  services: Services,
  userId: string,
  otherUserId?: string,
): Promise<void> {
  for (const { role, userField, otherUserField } of ROLE_FIELDS) {
    const openOffers = services.db
      .collectionGroup('offers')
      .where(userField, '==', userId)
      .where('status', 'in', ['pending', 'accepted']);
    const query = otherUserId ? openOffers.where(otherUserField, '==', otherUserId) : openOffers;
    await forEachPage(query, async (documents) => {
      // In sequence, because offers on one item contend for its lock.
      for (const document of documents) await closeOffer(services, role, toRecord<Offer>(document));
    });
  }
}
