import { EMPTY_MARKET_FILTERS } from '@cortile/domain';
import { getDocsFromServer } from 'firebase/firestore';
import { buildItemContent, buildItemDocument } from '../../../../dev/seed/builders/item';
import {
  buildItemSearchQuery,
  fetchItemPage,
  fetchOwnerItemPage,
} from '../../../src/services/market/itemQueries';
import { deleteItem, saveItem } from '../../../src/services/market/itemWrites';
import { setUpServices } from '../support/servicesHarness';

const { createUser, db, seedBulk, signInAs } = setUpServices();

const DEFAULT_SEARCH = {
  ...EMPTY_MARKET_FILTERS,
  city: 'rome',
  text: '',
  category: null,
  sort: 'newest',
};

async function searchIds(criteria) {
  const { rows } = await fetchItemPage({ ...DEFAULT_SEARCH, ...criteria }, null);
  return rows.map(({ id }) => id);
}

const saveOwnItem = (itemId, overrides) =>
  saveItem(itemId, 'student', buildItemContent('student', overrides));

beforeEach(async () => {
  await createUser('student');
  signInAs('student');
});

test('search ignores case, accents, word order and ISBN hyphens, and matches prefixes', async () => {
  const category = 'textbooks';
  await saveOwnItem('statistics', {
    category,
    title: 'Probabilità e statistica per l’ingegneria',
    course: 'Metodi quantitativi',
    isbn: '9780306406157',
  });
  await saveOwnItem('law', { category, title: 'Codice civile 2023-2024', isbn: '080442957X' });
  await saveOwnItem('bike', { category: 'bikes', title: 'Graziella' });
  const expectedIdsByText = {
    probabilita: ['statistics'],
    "PROBABILITA'": ['statistics'],
    "l'ingegneria": ['statistics'],
    'stat prob': ['statistics'],
    quantit: ['statistics'],
    '9780306406157': ['statistics'],
    'ISBN 978-0-306-40615-7': ['statistics'],
    '978-0-30': ['statistics'],
    '0-8044-2957-x': ['law'],
    '2023-2024': ['law'],
    bici: ['bike'],
    'statistica civile': [],
    babilita: [],
    ['x'.repeat(2000)]: [],
    ' ?! ': ['bike', 'law', 'statistics'],
  };
  for (const [text, expectedIds] of Object.entries(expectedIdsByText)) {
    expect([text, await searchIds({ text })]).toEqual([text, expectedIds]);
  }
});

test('one word finds the oldest of 10,000 items, and reads one document', async () => {
  await seedBulk(10_000, (index) => [
    `marketItems/${index}`,
    buildItemDocument('seller', {
      category: 'other',
      title: index === 0 ? 'Old metronome' : 'Mug',
      createdAt: index + 1,
    }),
  ]);
  const search = { ...DEFAULT_SEARCH, text: 'metronome' };
  expect(await fetchItemPage(search, null)).toMatchObject({
    rows: [{ id: '0' }],
    nextCursor: null,
  });
  // Without the page limit and the client's filter, this is all that Firestore can deliver.
  expect((await getDocsFromServer(buildItemSearchQuery(search))).size).toBe(1);
});

test('filters combine in both orders, and the price range is inclusive', async () => {
  const items = Object.entries({
    upperBound: { price: 19_99, status: 'reserved' },
    otherText: { price: 12_00, title: 'Chair' },
    otherCategory: { price: 11_00, category: 'tech' },
    lowerBound: { price: 1_10 },
    free: { price: 0 },
    tooExpensive: { price: 20_00 },
    otherCity: { price: 10_00, city: 'cassino' },
    sold: { price: 10_00, status: 'sold' },
    hidden: { price: 10_00, status: 'hidden' },
  });
  await seedBulk(items.length, (index) => [
    `marketItems/${items[index][0]}`,
    buildItemDocument('seller', { ...items[index][1], createdAt: 100 - index }),
  ]);
  for (const [criteria, otherIds] of [
    [{}, ['otherText', 'otherCategory']],
    [{ text: 'lamp' }, ['otherCategory']],
    [{ category: 'furniture' }, ['otherText']],
    [{ text: 'lamp', category: 'furniture' }, []],
  ]) {
    const search = { ...criteria, minPrice: 1.1, maxPrice: 19.99 };
    const expectedIds = ['upperBound', ...otherIds, 'lowerBound'];
    expect(await searchIds(search)).toEqual(expectedIds);
    expect(await searchIds({ ...search, sort: 'cheapest' })).toEqual(expectedIds.reverse());
  }
  expect(await searchIds({ maxPrice: 0 })).toEqual(['free']);
});

test('an edit keeps the reservation and updates the search tokens', async () => {
  await saveOwnItem('draft', { title: 'Kettle' });
  await db.doc('marketItems/draft').update({ status: 'reserved', reservedForId: 'buyer' });
  await saveOwnItem('draft', { title: 'Toaster' });
  const { rows } = await fetchOwnerItemPage('student', ['reserved', 'sold', 'hidden'], null);
  expect(rows).toMatchObject([{ id: 'draft', status: 'reserved', reservedForId: 'buyer' }]);
  expect(await searchIds({ text: 'kettle' })).toEqual([]);
  expect(await searchIds({ text: 'toaster' })).toEqual(['draft']);
  await deleteItem('draft');
  expect(await searchIds({})).toEqual([]);
});
