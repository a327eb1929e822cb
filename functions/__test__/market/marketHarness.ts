import { toRecord } from '@cortile/domain';
import { buildItemDocument, buildOfferDocument } from '../../../dev/seed/builders/item';

export const BUYER_IDS = ['anna', 'bruno', 'carla'];

/** Before each test, adds to `backend` the three buyers and `seller`, who sells the item `lamp`. */
export function setUpMarket({ db, createUser }) {
  const createItem = (itemId, overrides = {}, ownerId = 'seller') =>
    db.doc(`marketItems/${itemId}`).set(buildItemDocument(ownerId, overrides));

  beforeEach(() =>
    Promise.all([createItem('lamp'), ...['seller', ...BUYER_IDS].map((id) => createUser(id))]),
  );

  return {
    createItem,
    /** Stores an offer, and returns the request with which a callable targets it. */
    async createOffer(buyerId, fields = {}) {
      const offer = buildOfferDocument({ itemId: 'lamp', sellerId: 'seller', buyerId, ...fields });
      await db.doc(`marketItems/${offer.itemId}/offers/${buyerId}`).set(offer);
      return { itemId: offer.itemId, buyerId, expectedCreatedAt: offer.createdAt.getTime() };
    },
    /** The item, with its `offers` and their `statuses` by buyer. */
    async fetchItem(itemId = 'lamp') {
      const reference = db.doc(`marketItems/${itemId}`);
      const offers = (await reference.collection('offers').get()).docs.map(toRecord);
      const statuses = Object.fromEntries(offers.map(({ id, status }) => [id, status]));
      return { ...toRecord(await reference.get()), offers, statuses };
    },
  };
}
