import { getUnhiddenItemStatus, type ItemStatus, type MarketItem } from './item';
import { getOfferStatus, type Offer, type OfferStatus } from './offer';

export type MarketRole = 'buyer' | 'seller';

export type MarketAction =
  | 'makeOffer'
  | 'withdrawOffer'
  | 'withdrawReservation'
  | 'acceptOffer'
  | 'declineOffer'
  | 'unreserveItem'
  | 'markSold'
  | 'editItem'
  | 'deleteItem';

type MarketTransition = {
  role: MarketRole;
  /** Without `to`, the item's status stays. */
  item: { from: readonly ItemStatus[]; to?: ItemStatus };
  /** Null in `from` stands for no offer. */
  offer?: { from: readonly (OfferStatus | null)[]; to: OfferStatus };
  /** Also applies beneath the hidden status, which only moderation lifts. */
  isAllowedWhileHidden?: boolean;
};

/** The functions and the buttons both derive from this table. */
export const MARKET_TRANSITIONS: Record<MarketAction, MarketTransition> = {
  makeOffer: {
    role: 'buyer',
    item: { from: ['available'] },
    offer: { from: [null, 'declined', 'withdrawn', 'expired'], to: 'pending' },
  },
  withdrawOffer: {
    role: 'buyer',
    item: { from: ['available', 'reserved', 'sold'] },
    offer: { from: ['pending'], to: 'withdrawn' },
    isAllowedWhileHidden: true,
  },
  withdrawReservation: {
    role: 'buyer',
    item: { from: ['reserved'], to: 'available' },
    offer: { from: ['accepted'], to: 'withdrawn' },
    isAllowedWhileHidden: true,
  },
  acceptOffer: {
    role: 'seller',
    item: { from: ['available'], to: 'reserved' },
    offer: { from: ['pending'], to: 'accepted' },
  },
  declineOffer: {
    role: 'seller',
    item: { from: ['available', 'reserved', 'sold'] },
    offer: { from: ['pending'], to: 'declined' },
    isAllowedWhileHidden: true,
  },
  unreserveItem: {
    role: 'seller',
    item: { from: ['reserved'], to: 'available' },
    offer: { from: ['accepted'], to: 'declined' },
    isAllowedWhileHidden: true,
  },
  markSold: { role: 'seller', item: { from: ['available', 'reserved'], to: 'sold' } },
  editItem: { role: 'seller', item: { from: ['available', 'reserved'] } },
  deleteItem: {
    role: 'seller',
    item: { from: ['available', 'reserved', 'sold'], to: 'deleted' },
    isAllowedWhileHidden: true,
  },
};

/** An item and at most one of its offers, at the time `now`. */
export type MarketState = { item: MarketItem; offer: Offer | null; now: number };

export function getMarketRole(item: Pick<MarketItem, 'ownerId'>, userId: string): MarketRole {
  return item.ownerId === userId ? 'seller' : 'buyer';
}

export function isMarketActionAllowed(
  action: MarketAction,
  role: MarketRole,
  { item, offer, now }: MarketState,
): boolean {
  const transition = MARKET_TRANSITIONS[action];
  return (
    transition.role === role &&
    (item.status !== 'hidden' || transition.isAllowedWhileHidden === true) &&
    transition.item.from.includes(getUnhiddenItemStatus(item)) &&
    (transition.offer?.from.includes(offer && getOfferStatus(offer, now)) ?? true)
  );
}
