import {
  AppError,
  getMarketRole,
  getOfferStatus,
  hasBlockWith,
  isMarketActionAllowed,
  MARKET_TRANSITIONS,
  toRecordOrNull,
} from '@cortile/domain';
import type { MarketAction, MarketState, Offer, OfferTarget, User } from '@cortile/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Services } from '../common/services';
import { readMarketState, writeTransition } from './marketState';

type ActionTarget = Partial<OfferTarget> & Pick<OfferTarget, 'itemId'>;

function isAlreadyApplied(action: MarketAction, { item, offer }: MarketState): boolean {
  const transition = MARKET_TRANSITIONS[action];
  return transition.offer
    ? offer?.status === transition.offer.to
    : item.status === transition.item.to;
}

function createTransitionError(action: MarketAction, { item, offer, now }: MarketState): AppError {
  const offerStatus = offer && getOfferStatus(offer, now);
  const message = `${action} does not apply to item status ${item.status} and offer status ${offerStatus}.`;
  return offerStatus === 'expired'
    ? new AppError('expired', message, { reason: 'market.errors.offerExpired' })
    : new AppError('conflict', message);
}

async function assertBuyerEligible({ db }: Services, transaction: Transaction, offer: Offer) {
  const buyer = toRecordOrNull<User>(await transaction.get(db.doc(`users/${offer.buyerId}`)));
  if (buyer?.status !== 'active') {
    throw new AppError('not_found', `Buyer ${offer.buyerId} is not active.`);
  }
  if (hasBlockWith(buyer, offer.sellerId)) {
    throw new AppError('blocked', 'A block exists between the seller and the buyer.');
  }
}

/** Applies `action` as `callerId` in one transaction. A repeated call succeeds and writes nothing. */
export function runMarketAction(
  services: Services,
  action: MarketAction,
  callerId: string,
  target: ActionTarget,
): Promise<void> {
  return services.db.runTransaction(async (transaction) => {
    const state = await readMarketState(services, transaction, target);
    if (!state) throw new AppError('not_found', `Item ${target.itemId} does not exist.`);
    const { item, offer } = state;
    const role = getMarketRole(item, callerId);
    if (role !== MARKET_TRANSITIONS[action].role) {
      throw new AppError('not_allowed', `Role ${role} cannot call ${action}.`);
    }
    if (offer?.createdAt !== target.expectedCreatedAt) {
      throw new AppError('conflict', 'The stored offer does not match expectedCreatedAt.', {
        reason: 'market.errors.offerChanged',
      });
    }
    if (isAlreadyApplied(action, state)) return;
    if (!isMarketActionAllowed(action, role, state)) throw createTransitionError(action, state);
    if (offer && action === 'acceptOffer') await assertBuyerEligible(services, transaction, offer);
    await writeTransition(services, transaction, action, state);
  });
}
