import { CONTRACT_TYPES, isValidListingContent, toListingFields } from '@cortile/domain';
import fc from 'fast-check';
import {
  collection,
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
import { buildListingContent, buildListingDocument } from '../../dev/seed/builders/listing';
import { ACTIVE_CALLERS, isAllowed, setUpRules } from './support/rulesHarness';

const { getDatabase, listAllowedCallers } = setUpRules(() =>
  Object.fromEntries(
    ['active', 'taken', 'hidden', 'deleted'].map((status) => [
      `housingListings/${status}`,
      buildListingDocument('owner', { status }),
    ]),
  ),
);

function createListing(db, ownerId, fields = {}, content = buildListingContent(ownerId)) {
  return setDoc(doc(collection(db, 'housingListings')), {
    ...toListingFields(content),
    ownerId,
    status: 'active',
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...fields,
  });
}

function updateListing(db, listingId, fields) {
  return updateDoc(doc(db, 'housingListings', listingId), {
    updatedAt: serverTimestamp(),
    ...fields,
  });
}

function listListings(db, ...filters) {
  return getDocs(query(collection(db, 'housingListings'), ...filters));
}

describe('reads', () => {
  test.each([
    ['active', ACTIVE_CALLERS, ACTIVE_CALLERS],
    ['taken', ACTIVE_CALLERS, ['owner']],
    ['hidden', ['owner'], ['owner']],
    ['deleted', [], []],
  ])('status %s', async (status, expectedGetters, expectedListers) => {
    expect(await listAllowedCallers((db) => getDoc(doc(db, 'housingListings', status)))).toEqual(
      expectedGetters,
    );
    expect(
      await listAllowedCallers((db) =>
        listListings(db, where('ownerId', '==', 'owner'), where('status', '==', status)),
      ),
    ).toEqual(expectedListers);
  });

  test('a list must filter by status', async () => {
    expect(await listAllowedCallers((db) => listListings(db))).toEqual([]);
  });

  test.each(['blockedIds', 'blockedByIds'])('an owner in %s hides the listing', async (field) => {
    const documents = { 'users/stranger': buildUser({ id: 'stranger', [field]: ['owner'] }) };
    expect(
      await listAllowedCallers((db) => getDoc(doc(db, 'housingListings/active')), documents),
    ).toEqual(['owner', 'moderator']);
  });
});

describe('create', () => {
  test('active users create listings in their own name only', async () => {
    expect(await listAllowedCallers((db, id) => createListing(db, id))).toEqual(ACTIVE_CALLERS);
    expect(
      await listAllowedCallers((db, id) => createListing(db, id, { ownerId: 'owner' })),
    ).toEqual(['owner']);
  });

  test.each([
    { status: 'taken' },
    { hiddenReasons: [] },
    { staleReminder: { closesAt: new Date(2099, 0) } },
    { createdAt: new Date(2099, 0) },
    { updatedAt: new Date(2099, 0) },
    { effectiveAvailableTo: '2027-01-01' },
  ])('denies %j', async (fields) => {
    expect(await isAllowed(createListing(getDatabase('owner'), 'owner', fields))).toBe(false);
  });

  test('the rules and the domain accept the same content', async () => {
    const photo = 'media://public/owner/a.jpg';
    const repeatToLengths = (...lengths) =>
      lengths.flatMap((length) => [
        'a'.repeat(length),
        'à'.repeat(length),
        ' '.repeat(length),
        '😀'.repeat(Math.ceil(length / 2)),
      ]);
    const dates = [
      '2027-01-31',
      '2027-02-01',
      '2027-02-29',
      '2028-02-29',
      '2027-04-31',
      '1999-12-31',
      '2027-2-1',
    ];
    const candidates = {
      type: ['room', 'flat', 'takeover', 'villa'],
      title: repeatToLengths(4, 5, 80, 81),
      description: repeatToLengths(0, 2000, 2001),
      priceMonthly: [49, 50, 3000, 3001, 400.5, '400'],
      deposit: [-1, 0, 20000, 20001, 0.5],
      billsIncluded: [true, 'yes'],
      furnished: [true, 1],
      city: ['rome', 'cassino', 'milan'],
      area: ['rome-other', 'cassino-centro', 'rome-unknown'],
      availableFrom: dates,
      availableTo: dates,
      photos: [
        [],
        Array(8).fill(photo),
        Array(9).fill(photo),
        [`${photo} ${photo}`],
        [7],
        ['https://example.com/a.jpg'],
        ['media://public/stranger/a.jpg'],
        ['media://public/owner/../a.jpg'],
        ['media://public/owner/a.thumb.jpg'],
      ],
      billsMonthly: [-1, 0, 1000, 1001, 0.5, '60'],
      buildingFeesMonthly: [-1, 0, 1000, 1001, 0.5, '30'],
      roomType: ['single', 'shared', 'triple', false],
      flatmateCount: [-1, 0, 12, 13, 1.5, '2'],
      contractType: [...CONTRACT_TYPES, 'verbal', 0],
      hasLandlordConsent: [true, false, 'yes'],
      unknownField: [1],
    };
    const change = fc.oneof(
      ...Object.entries(candidates).map(([field, values]) =>
        fc.tuple(fc.constant(field), fc.constantFrom(...values, null)),
      ),
    );
    // Random pairs seldom meet the combinations in which an optional fact depends on another field.
    const examples = [
      { billsIncluded: true },
      { type: 'flat' },
      { type: 'takeover', availableTo: '2027-07-31' },
    ].flatMap((context) =>
      ['billsMonthly', 'roomType', 'hasLandlordConsent'].flatMap((field) =>
        [...candidates[field], null].map((value) => [
          Object.entries({ ...context, [field]: value }),
        ]),
      ),
    );
    const outcomes = new Set();
    await fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 2 }), async (changes) => {
        const content = buildListingContent('owner', Object.fromEntries(changes));
        const expected = isValidListingContent(content, 'owner');
        outcomes.add(expected);
        expect(await isAllowed(createListing(getDatabase('owner'), 'owner', {}, content))).toBe(
          expected,
        );
      }),
      { seed: 7, numRuns: 700, examples },
    );
    expect(outcomes.size).toBe(2);
  });
});

describe('update and delete', () => {
  test.each([
    ['active', { title: 'Another title' }],
    ['active', { status: 'taken' }],
    [
      'active',
      {
        type: 'takeover',
        availableTo: '2027-07-31',
        effectiveAvailableTo: '2027-07-31',
        deposit: 900,
        billsMonthly: 60,
        buildingFeesMonthly: 0,
        roomType: 'single',
        flatmateCount: 2,
        contractType: 'sublet',
        hasLandlordConsent: true,
      },
    ],
    ['taken', { status: 'active' }],
    ['active', { status: 'deleted' }],
    ['hidden', { status: 'deleted' }],
  ])('only the owner updates a listing that is %s with %j', async (listingId, fields) => {
    expect(await listAllowedCallers((db) => updateListing(db, listingId, fields))).toEqual([
      'owner',
    ]);
  });

  test.each([
    ['active', { ownerId: 'stranger' }],
    ['active', { createdAt: serverTimestamp() }],
    ['active', { status: 'hidden' }],
    ['active', { priceMonthly: 49 }],
    ['active', { billsMonthly: 1001 }],
    ['active', { staleReminder: { closesAt: new Date(2099, 0) } }],
    ['active', { status: 'deleted', photos: ['media://public/stranger/a.jpg'] }],
    ['hidden', { status: 'active' }],
    ['hidden', { title: 'Another title' }],
    ['deleted', { status: 'active' }],
  ])('the owner cannot update a listing that is %s with %j', async (listingId, fields) => {
    expect(await isAllowed(updateListing(getDatabase('owner'), listingId, fields))).toBe(false);
  });

  test('no client deletes the document', async () => {
    expect(await listAllowedCallers((db) => deleteDoc(doc(db, 'housingListings/active')))).toEqual(
      [],
    );
  });
});

test('active users get rent statistics, and no client lists or writes them', async () => {
  const path = 'rentStatistics/rome-room';
  const documents = { [path]: { citywide: null, byArea: {} } };
  expect(await listAllowedCallers((db) => getDoc(doc(db, path)), documents)).toEqual(
    ACTIVE_CALLERS,
  );
  for (const operation of [
    (db) => getDocs(collection(db, 'rentStatistics')),
    (db) => setDoc(doc(db, 'rentStatistics/rome-flat'), documents[path]),
    (db) => updateDoc(doc(db, path), { citywide: { median: 100 } }),
    (db) => deleteDoc(doc(db, path)),
  ]) {
    expect(await listAllowedCallers(operation, documents)).toEqual([]);
  }
});
