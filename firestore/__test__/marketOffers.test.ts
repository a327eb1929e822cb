import {
  HOUR_MS,
  isMarketActionAllowed,
  isValidOfferTerms,
  OFFER_LIFETIME_MS,
} from '@cortile/domain';
import fc from 'fast-check';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { buildUser } from '../../dev/seed/accounts';
import { buildItemDocument, buildOfferDocument } from '../../dev/seed/builders/item';
import { isAllowed, setUpRules } from './support/rulesHarness';

// The harness's `owner` owns the offer, and so is the buyer.
const BUYER = 'owner';
const SELLER = 'stranger';
const PARTIES = { buyerId: BUYER, sellerId: SELLER };
const OFFER_PATH = `marketItems/offered/offers/${BUYER}`;

const { getDatabase, listAllowedCallers, seedDocuments } = setUpRules(() => ({
  'marketItems/lamp': buildItemDocument(SELLER),
  'marketItems/offered': buildItemDocument(SELLER),
  [OFFER_PATH]: buildOfferDocument({ itemId: 'offered', ...PARTIES }),
}));

function writeOffer(db, itemId, fields = {}, buyerId = BUYER) {
  return setDoc(doc(db, `marketItems/${itemId}/offers/${buyerId}`), {
    ...buildOfferDocument({ itemId, buyerId, sellerId: SELLER }),
    createdAt: serverTimestamp(),
    ...fields,
  });
}

const canOffer = (itemId, fields = {}) => isAllowed(writeOffer(getDatabase(BUYER), itemId, fields));

test('active users offer in their own name, and never on their own item', async () => {
  expect(await listAllowedCallers((db, id) => writeOffer(db, 'lamp', {}, id))).toEqual([
    BUYER,
    'moderator',
  ]);
  expect(await listAllowedCallers((db) => writeOffer(db, 'lamp'))).toEqual([BUYER]);
});

test('on a €40 item, €60.01 fails and €60.00 passes', async () => {
  expect(await canOffer('lamp', { amount: 60_01 })).toBe(false);
  expect(await canOffer('lamp', { amount: 60_00 })).toBe(true);
});

test.each(['reserved', 'sold', 'hidden', 'deleted'])(
  'denies an offer on a %s item',
  async (status) => {
    await seedDocuments({ 'marketItems/lamp': buildItemDocument(SELLER, { status }) });
    expect(await canOffer('lamp')).toBe(false);
  },
);

test('denies a second pending offer, and an offer on a missing item', async () => {
  expect(await canOffer('offered', { amount: 35_00 })).toBe(false);
  expect(await canOffer('missing')).toBe(false);
});

test.each(['blockedIds', 'blockedByIds'])('denies an offer to a seller in %s', async (field) => {
  await seedDocuments({ [`users/${BUYER}`]: buildUser({ id: BUYER, [field]: [SELLER] }) });
  expect(await canOffer('lamp')).toBe(false);
});

test.each([
  { status: 'accepted' },
  { buyerId: 'moderator' },
  { sellerId: 'moderator' },
  { itemId: 'offered' },
  { createdAt: new Date(2099, 0) },
  { unknownField: 1 },
])('denies a new offer with %j', async (fields) => {
  expect(await canOffer('lamp', fields)).toBe(false);
});

test.each([
  [{ status: 'withdrawn' }, [BUYER]],
  [{ status: 'accepted' }, []],
  [{ status: 'declined' }, []],
  [{ status: 'withdrawn', amount: 1 }, []],
])('the update %j is allowed for %j', async (fields, expected) => {
  expect(await listAllowedCallers((db) => updateDoc(doc(db, OFFER_PATH), fields))).toEqual(
    expected,
  );
});

test.each([
  ['get', (db) => getDoc(doc(db, OFFER_PATH)), [BUYER, SELLER]],
  ['list by item', (db) => getDocs(collection(db, 'marketItems/offered/offers')), [SELLER]],
  [
    'list by buyer',
    (db) => getDocs(query(collectionGroup(db, 'offers'), where('buyerId', '==', BUYER))),
    [BUYER],
  ],
  ['list all', (db) => getDocs(collectionGroup(db, 'offers')), []],
  ['delete', (db) => deleteDoc(doc(db, OFFER_PATH)), []],
])('access to offers: %s', async (_name, operation, expected) => {
  expect(await listAllowedCallers(operation)).toEqual(expected);
});

test('the rules allow the buyer exactly the transitions of the table', async () => {
  const now = Date.now();
  const offers = [
    null,
    { status: 'pending', createdAt: now - OFFER_LIFETIME_MS + HOUR_MS },
    { status: 'pending', createdAt: now - OFFER_LIFETIME_MS - HOUR_MS },
    { status: 'accepted', createdAt: now - OFFER_LIFETIME_MS - HOUR_MS },
    ...['declined', 'withdrawn', 'expired'].map((status) => ({ status, createdAt: now })),
  ];
  const writes = {
    makeOffer: (db, itemId) => writeOffer(db, itemId),
    withdrawOffer: (db, itemId) =>
      updateDoc(doc(db, `marketItems/${itemId}/offers/${BUYER}`), { status: 'withdrawn' }),
  };
  for (const [action, write] of Object.entries(writes)) {
    for (const status of ['available', 'reserved', 'sold', 'hidden']) {
      for (const [index, offer] of offers.entries()) {
        const itemId = `${action}-${status}-${index}`;
        const item = buildItemDocument(SELLER, { status });
        await seedDocuments({
          [`marketItems/${itemId}`]: item,
          ...(offer && {
            [`marketItems/${itemId}/offers/${BUYER}`]: buildOfferDocument({
              itemId,
              ...PARTIES,
              ...offer,
            }),
          }),
        });
        const expected = isMarketActionAllowed(action, 'buyer', { item, offer, now });
        expect([itemId, await isAllowed(write(getDatabase(BUYER), itemId))]).toEqual([
          itemId,
          expected,
        ]);
      }
    }
  }
});

test('the rules and the domain accept the same terms', async () => {
  const items = [0, 1, 33_33, 40_00, 5000_00].flatMap((price) =>
    [true, false].map((swapAccepted) => ({ price, swapAccepted })),
  );
  await seedDocuments(
    Object.fromEntries(
      items.map((item, index) => [`marketItems/${index}`, buildItemDocument(SELLER, item)]),
    ),
  );
  const scenario = fc.nat(items.length - 1).chain((index) => {
    const cap = Math.floor(items[index].price * 1.5);
    const terms = fc.record(
      {
        amount: fc.oneof(fc.constant(null), fc.constantFrom(-1, 0, 1, 1.5, '1', cap, cap + 1)),
        isSwap: fc.constantFrom(false, false, true, null),
        note: fc.constantFrom(null, '', ' ', 'a', '😀'.repeat(150), 'a'.repeat(301), 7),
      },
      { noNullPrototype: true },
    );
    return fc.tuple(fc.constant(index), terms);
  });
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(scenario, async ([index, terms]) => {
      const isWritten = await canOffer(String(index), terms);
      if (isWritten)
        await seedDocuments({ [`marketItems/${index}/offers/${BUYER}`]: { status: 'declined' } });
      outcomes.add(isWritten);
      expect(isWritten).toBe(isValidOfferTerms(terms, items[index]));
    }),
    { seed: 7, numRuns: 400 },
  );
  expect(outcomes.size).toBe(2);
});
