import { LISTING_TYPES, PAGE_SIZE } from '@cortile/domain';
import fc from 'fast-check';
import { buildItemDocument } from '../../../../dev/seed/builders/item';
import { buildListingDocument } from '../../../../dev/seed/builders/listing';
import { fetchListingPage } from '../../../src/services/housing/listingQueries';
import { fetchItemPage } from '../../../src/services/market/itemQueries';
import { createSavedSearch } from '../../../src/services/saved/savedSearchService';
import { setUpServices } from '../support/servicesHarness';

const { db, functions, captureWriteEvent, createUser, signInAs } = setUpServices();

const SEARCH_COUNT = 50;
const AREA_IDS = {
  rome: ['rome-san-lorenzo', 'rome-pigneto', 'rome-other'],
  cassino: ['cassino-centro', 'cassino-other'],
};
const TITLES = ['Caffè e città', 'Analisi Matematica 1', 'City bike', 'Elettroencefalogramma LED'];
// prettier-ignore
const SEARCH_TEXTS = [
  'CAFFE', 'citta caffè', 'cit', 'matem  analisi', 'analisi 2', 'bici', 'books', 'city lamp', '?!',
  'ISBN 978-88-08-06485-1', 'elettroencefalogramma', 'elettroencefalogrammi', 'fisica',
];

// Few distinct values, so that records often lie on a filter's boundary.
const preferValue = (value, ...others) =>
  fc.oneof(
    { arbitrary: fc.constant(value), weight: 2 },
    { arbitrary: fc.constantFrom(...others), weight: 1 },
  );
const city = fc.constantFrom('rome', 'rome', 'rome', 'rome', 'cassino');

const listings = city.chain((name) =>
  fc.record({
    city: fc.constant(name),
    area: fc.constantFrom(...AREA_IDS[name]),
    type: fc.constantFrom(...LISTING_TYPES),
    priceMonthly: fc.constantFrom(50, 300, 301, 450, 3000),
    billsIncluded: fc.boolean(),
    furnished: fc.boolean(),
    availableFrom: fc.constantFrom('2027-02-01', '2027-03-01'),
    availableTo: fc.constantFrom(null, '2027-03-02', '2027-07-31'),
    status: preferValue('active', 'active', 'taken', 'hidden'),
  }),
);
const housingSearches = city.chain((name) =>
  fc.record({
    city: fc.constant(name),
    filters: fc.record({
      minPrice: preferValue(null, 0, 300, 300.5),
      maxPrice: preferValue(null, 300.5, 450, 100_000),
      areaIds: fc.oneof(fc.constant([]), fc.subarray(AREA_IDS[name])),
      type: preferValue(null, ...LISTING_TYPES),
      billsIncluded: preferValue(false, true),
      furnished: preferValue(false, true),
      moveInDate: fc.constantFrom(null, '2027-02-28', '2027-03-01', '2027-03-02', '2027-07-31'),
    }),
  }),
);
const items = fc.record({
  city,
  title: fc.constantFrom(...TITLES),
  category: fc.constantFrom('textbooks', 'bikes', 'other'),
  course: preferValue(null, 'Fisica generale'),
  isbn: preferValue(null, '9788808064851'),
  price: fc.constantFrom(0, 19_98, 19_99, 20_00, 5000_00),
  status: preferValue('available', 'reserved', 'sold', 'hidden'),
});
const marketSearches = fc.record({
  city,
  filters: fc.record({
    text: fc.constantFrom('', '', ...SEARCH_TEXTS),
    category: preferValue(null, 'textbooks', 'bikes'),
    minPrice: preferValue(null, 0, 19.99),
    maxPrice: preferValue(null, 0, 19.99, 100_000),
  }),
});

test.each([
  {
    targetType: 'listing',
    collectionPath: 'housingListings',
    trigger: functions.notifyListingMatches,
    searchArbitrary: housingSearches,
    recordArbitrary: listings.map((fields) => buildListingDocument('poster', fields)),
    fetchResults: (search) => fetchListingPage({ ...search, sort: 'newest' }, null),
  },
  {
    targetType: 'item',
    collectionPath: 'marketItems',
    trigger: functions.notifyItemMatches,
    searchArbitrary: marketSearches,
    recordArbitrary: items.map((fields) => buildItemDocument('poster', fields)),
    fetchResults: ({ filters, ...search }) =>
      fetchItemPage({ ...search, ...filters, sort: 'newest' }, null),
  },
])('a saved search is notified of a $targetType exactly when its list shows it', async (setup) => {
  const { targetType, collectionPath, trigger, fetchResults } = setup;
  const searches = fc.sample(setup.searchArbitrary, { seed: 7, numRuns: SEARCH_COUNT });
  await createUser('poster');
  for (const [index, search] of searches.entries()) {
    await createUser(`user-${index}`);
    signInAs(`user-${index}`);
    const filters = { ...search.filters };
    await createSavedSearch(`user-${index}`, { targetType, city: search.city, filters });
  }
  const records = fc.sample(setup.recordArbitrary, { seed: 11, numRuns: PAGE_SIZE });
  for (const [index, record] of records.entries()) {
    const path = `${collectionPath}/record-${index}`;
    await trigger.run(await captureWriteEvent(path, (reference) => reference.set(record)));
  }

  let matchCount = 0;
  for (const [index, search] of searches.entries()) {
    const listedIds = (await fetchResults(search)).rows.map(({ id }) => id).sort();
    const { docs } = await db.collection(`users/user-${index}/notifications`).get();
    const notifiedIds = docs.map((document) => document.get('targetId')).sort();
    expect({ search, ids: notifiedIds }).toEqual({ search, ids: listedIds });
    matchCount += listedIds.length;
  }
  expect(matchCount).toBeGreaterThan(SEARCH_COUNT);
  expect(matchCount).toBeLessThan((SEARCH_COUNT * PAGE_SIZE) / 2);
});
