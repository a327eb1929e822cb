import {
  getCityAreas,
  ITEM_CATEGORIES,
  LISTING_TYPES,
  MAX_FAVORITE_COUNT,
  MAX_FILTER_AREAS,
  MAX_SAVED_SEARCH_TEXT_LENGTH,
  SAVED_SEARCH_IDS,
  toSavedSearchFields,
} from '@cortile/domain';
import {
  arrayRemove,
  arrayUnion,
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import {
  buildHousingCriteria,
  buildMarketCriteria,
  buildSavedSearchDocument,
} from '../../dev/seed/builders/savedSearch';
import { isAllowed, setUpRules } from './support/rulesHarness';

const FAVORITES = 'users/owner/favorites';
const SEARCHES = 'users/owner/savedSearches';

const { getDatabase, listAllowedCallers } = setUpRules();

const buildSearch = (criteria = buildHousingCriteria(), overrides = {}) => ({
  ...toSavedSearchFields(criteria),
  createdAt: serverTimestamp(),
  ...overrides,
});
const canWrite = (path, data, options = {}) =>
  isAllowed(setDoc(doc(getDatabase('owner'), path), data, options));

test.each([
  ['read favorites', ['owner'], (db) => getDoc(doc(db, FAVORITES, 'listing'))],
  ['create favorites', ['owner'], (db) => setDoc(doc(db, FAVORITES, 'item'), { targetIds: ['a'] })],
  ['clear favorites', ['owner'], (db) => setDoc(doc(db, FAVORITES, 'listing'), { targetIds: [] })],
  ['list searches', ['owner'], (db) => getDocs(collection(db, SEARCHES))],
  ['create a search', ['owner'], (db) => setDoc(doc(db, SEARCHES, '1'), buildSearch())],
  ['delete a search', ['owner'], (db) => deleteDoc(doc(db, SEARCHES, '0'))],
  ['edit a search', [], (db) => updateDoc(doc(db, SEARCHES, '0'), { city: 'cassino' })],
  ['list the searches of all users', [], (db) => getDocs(collectionGroup(db, 'savedSearches'))],
])('callers that can %s: %j', async (_name, expectedCallers, operation) => {
  const documents = {
    [`${FAVORITES}/listing`]: { targetIds: ['room'] },
    [`${SEARCHES}/0`]: buildSavedSearchDocument(buildHousingCriteria()),
  };
  expect(await listAllowedCallers(operation, documents)).toEqual(expectedCallers);
});

test('favorites stop at the limit, and can still be removed there', async () => {
  const path = `${FAVORITES}/listing`;
  const targetIds = Array.from({ length: MAX_FAVORITE_COUNT }, (_, index) =>
    String(index).padEnd(64, 'x'),
  );
  expect(await canWrite(path, { targetIds })).toBe(true);
  expect(await canWrite(path, { targetIds: arrayUnion('extra') }, { merge: true })).toBe(false);
  expect(await canWrite(path, { targetIds: arrayRemove(targetIds[0]) }, { merge: true })).toBe(
    true,
  );
});

test.each([
  ['an unknown target type', 'post', { targetIds: ['a'] }],
  ['an extra field', 'item', { targetIds: ['a'], title: 'Lamp' }],
  ['a string for the list', 'item', { targetIds: 'a' }],
  ['a path for an id', 'item', { targetIds: ['a/offers/b'] }],
  ['an oversized id', 'item', { targetIds: ['a'.repeat(65)] }],
])('favorites with %s are refused', async (_name, targetType, data) => {
  expect(await canWrite(`${FAVORITES}/${targetType}`, data)).toBe(false);
});

test('ten searches of any type and the largest size are accepted, and no eleventh', async () => {
  const areaIds = getCityAreas('rome')
    .map(({ id }) => id)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_FILTER_AREAS);
  const prices = { minPrice: 0.5, maxPrice: 100_000 };
  const text = 'x'.repeat(MAX_SAVED_SEARCH_TEXT_LENGTH);
  const housingFilters = {
    areaIds,
    billsIncluded: true,
    furnished: true,
    moveInDate: '2028-02-29',
  };
  const criteriaList = [
    buildMarketCriteria(),
    ...LISTING_TYPES.map((type) => buildHousingCriteria({ ...prices, ...housingFilters, type })),
    ...ITEM_CATEGORIES.map((category) => buildMarketCriteria({ ...prices, text, category })),
  ];
  for (const [index, id] of SAVED_SEARCH_IDS.entries()) {
    expect(await canWrite(`${SEARCHES}/${id}`, buildSearch(criteriaList[index]))).toBe(true);
  }
  for (const id of ['10', '00', '-1', 'a']) {
    expect(await canWrite(`${SEARCHES}/${id}`, buildSearch())).toBe(false);
  }
});

test.each([
  ['an extra field', buildHousingCriteria(), { userId: 'stranger' }],
  ['a client timestamp', buildHousingCriteria(), { createdAt: new Date(0) }],
  ['an unknown city', buildMarketCriteria({}, 'milan'), {}],
  ['the filters of the other target type', buildHousingCriteria(), { targetType: 'item' }],
  ['an area of the other city', buildHousingCriteria({ areaIds: ['cassino-centro'] }), {}],
  ['an unknown type', buildHousingCriteria({ type: 'villa' }), {}],
  ['an impossible date', buildHousingCriteria({ moveInDate: '2027-02-30' }), {}],
  ['a negative price', buildHousingCriteria({ minPrice: -1 }), {}],
  ['an unknown category', buildMarketCriteria({ category: 'cars' }), {}],
  ['long text', buildMarketCriteria({ text: 'x'.repeat(MAX_SAVED_SEARCH_TEXT_LENGTH + 1) }), {}],
  ['too many match keys', buildMarketCriteria(), { matchKeys: Array(31).fill('item') }],
  ['a string for a price bound', buildMarketCriteria(), { priceBounds: { min: 0, max: '9' } }],
])('a search with %s is refused', async (_name, criteria, overrides) => {
  expect(await canWrite(`${SEARCHES}/0`, buildSearch(criteria, overrides))).toBe(false);
});
