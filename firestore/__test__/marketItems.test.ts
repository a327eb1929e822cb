import { isValidItemContent } from '@cortile/domain';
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
import { buildItemContent, buildItemDocument } from '../../dev/seed/builders/item';
import { ACTIVE_CALLERS, isAllowed, setUpRules } from './support/rulesHarness';

const STATUSES = ['available', 'reserved', 'sold', 'hidden', 'deleted'];

const { getDatabase, listAllowedCallers } = setUpRules(() =>
  Object.fromEntries(
    STATUSES.map((status) => [`marketItems/${status}`, buildItemDocument('owner', { status })]),
  ),
);

function createItem(db, ownerId, fields = {}) {
  const timestamps = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
  return setDoc(doc(collection(db, 'marketItems')), {
    ...buildItemDocument(ownerId),
    ...timestamps,
    ...fields,
  });
}

function updateItem(db, itemId, fields) {
  return updateDoc(doc(db, 'marketItems', itemId), { updatedAt: serverTimestamp(), ...fields });
}

describe('reads', () => {
  test.each([
    ['available', ACTIVE_CALLERS, ACTIVE_CALLERS],
    ['reserved', ACTIVE_CALLERS, ACTIVE_CALLERS],
    ['sold', ACTIVE_CALLERS, ['owner']],
    ['hidden', ['owner'], ['owner']],
    ['deleted', [], []],
  ])('status %s', async (status, expectedGetters, expectedListers) => {
    const filters = [where('ownerId', '==', 'owner'), where('status', '==', status)];
    const listItems = (db) => getDocs(query(collection(db, 'marketItems'), ...filters));
    expect(await listAllowedCallers((db) => getDoc(doc(db, 'marketItems', status)))).toEqual(
      expectedGetters,
    );
    expect(await listAllowedCallers(listItems)).toEqual(expectedListers);
  });

  test.each(['blockedIds', 'blockedByIds'])('an owner in %s hides the item', async (field) => {
    const documents = { 'users/stranger': buildUser({ id: 'stranger', [field]: ['owner'] }) };
    const getItem = (db) => getDoc(doc(db, 'marketItems/available'));
    expect(await listAllowedCallers(getItem, documents)).toEqual(['owner', 'moderator']);
  });
});

describe('create', () => {
  test('active users create items in their own name only', async () => {
    expect(await listAllowedCallers(createItem)).toEqual(ACTIVE_CALLERS);
    expect(await listAllowedCallers((db, id) => createItem(db, id, { ownerId: 'owner' }))).toEqual([
      'owner',
    ]);
  });

  test.each([
    ['status', 'reserved'],
    ['reservedForId', 'stranger'],
    ['soldAt', new Date()],
    ['createdAt', new Date(2099, 0)],
    ['searchTokens', Array(251).fill('a')],
    ['searchTokens', ['a'.repeat(5001)]],
  ])('denies a forged %s', async (field, value) => {
    expect(await isAllowed(createItem(getDatabase('owner'), 'owner', { [field]: value }))).toBe(
      false,
    );
  });

  test('the rules and the domain accept the same content', async () => {
    const photo = 'media://public/owner/a.jpg';
    const buildTexts = (...lengths) =>
      lengths.flatMap((length) =>
        ['a', ' ', '😀'].map((unit) => unit.repeat(Math.ceil(length / unit.length))),
      );
    const changes = Object.entries({
      title: buildTexts(1, 2, 80, 81),
      description: buildTexts(0, 2000, 2001),
      course: buildTexts(0, 1, 80, 81),
      isbn: ['9780306406157', '080442957X', '978-0306406157', '1230306406157', '', 9780306406157],
      category: ['textbooks', 'bikes', 'tech', 'furniture', 'clothing', 'other', 'cars'],
      condition: ['new', 'likeNew', 'good', 'worn', 'broken'],
      price: [-1, 0, 500_000, 500_001, 0.5, '40'],
      swapAccepted: [true, 'yes'],
      city: ['cassino', 'milan'],
      photos: [[], Array(6).fill(photo), Array(7).fill(photo), ['media://public/stranger/a.jpg']],
      unknownField: [1],
    }).flatMap(([field, values]) => [...values, null].map((value) => ({ [field]: value })));
    const change = fc.constantFrom(...changes);
    const outcomes = new Set();
    await fc.assert(
      fc.asyncProperty(change, change, async (first, second) => {
        const content = buildItemContent('owner', { category: 'textbooks', ...first, ...second });
        const isWritten = await isAllowed(createItem(getDatabase('owner'), 'owner', content));
        outcomes.add(isWritten);
        expect(isWritten).toBe(isValidItemContent(content, 'owner'));
      }),
      {
        seed: 7,
        numRuns: 250,
        examples: [
          [{ category: 'bikes' }, { course: 'a' }],
          ...changes.map((single) => [single, {}]),
        ],
      },
    );
    expect(outcomes.size).toBe(2);
  });
});

describe('update and delete', () => {
  test.each([
    ['available', { title: 'Another title' }],
    ['reserved', { price: 10_00 }],
    ['sold', { status: 'deleted' }],
    ['hidden', { status: 'deleted' }],
  ])('only the owner updates an item that is %s with %j', async (itemId, fields) => {
    expect(await listAllowedCallers((db) => updateItem(db, itemId, fields))).toEqual(['owner']);
  });

  test.each([
    ['available', { ownerId: 'stranger' }],
    ['available', { createdAt: serverTimestamp() }],
    ['available', { status: 'reserved' }],
    ['available', { status: 'sold' }],
    ['available', { reservedForId: 'stranger' }],
    ['available', { price: -1 }],
    ['available', { status: 'deleted', photos: ['media://public/stranger/a.jpg'] }],
    ['reserved', { status: 'available' }],
    ['sold', { price: 10_00 }],
    ['hidden', { status: 'available' }],
    ['hidden', { title: 'Another title' }],
    ['deleted', { status: 'available' }],
  ])('the owner cannot update an item that is %s with %j', async (itemId, fields) => {
    expect(await isAllowed(updateItem(getDatabase('owner'), itemId, fields))).toBe(false);
  });

  test('no client deletes the document', async () => {
    expect(await listAllowedCallers((db) => deleteDoc(doc(db, 'marketItems/sold')))).toEqual([]);
  });
});
