import { EMPTY_HOUSING_FILTERS, getCityAreas, MAX_FILTER_AREAS } from '@cortile/domain';
import { buildListingContent, buildListingDocument } from '../../../../dev/seed/builders/listing';
import {
  fetchListingCount,
  fetchListingPage,
  fetchOwnerListingPage,
} from '../../../src/services/housing/listingQueries';
import { saveListing, setListingStatus } from '../../../src/services/housing/listingWrites';
import { fillPage } from '../../../src/utils/fillPage';
import { setUpServices } from '../support/servicesHarness';

const { createUser, seedBulk, signInAs } = setUpServices();

const buildSearch = (filters = {}, sort = 'newest') => ({
  city: 'rome',
  sort,
  filters: { ...EMPTY_HOUSING_FILTERS, ...filters },
});
const getIds = ({ rows }) => rows.map(({ id }) => id);

beforeEach(async () => {
  await createUser('student');
  signInAs('student');
});

test.each([100, 10_000])('a page reads 20 documents among %d listings', async (count) => {
  await seedBulk(count, (index) => [
    `housingListings/${index}`,
    buildListingDocument('poster', { createdAt: count - index }),
  ]);
  // fillPage returns every document that it fetched.
  const loadPage = (cursor) =>
    fillPage(
      (next) => fetchListingPage(buildSearch(), next),
      cursor,
      () => true,
    );
  const firstPage = await loadPage(null);
  const secondPage = await loadPage(firstPage.nextCursor);
  expect(firstPage.rows).toHaveLength(20);
  expect([...getIds(firstPage), ...getIds(secondPage)]).toEqual(
    Array.from({ length: 40 }, (_, index) => String(index)),
  );
});

test('each filter excludes only what it should, in every combination and order', async () => {
  const matching = { priceMonthly: 400, billsIncluded: true, furnished: true };
  const listings = Object.entries({
    lowerBound: { priceMonthly: 300 },
    upperBound: { priceMonthly: 450, availableFrom: '2027-03-01' },
    tooCheap: { priceMonthly: 299 },
    tooExpensive: { priceMonthly: 451 },
    notYetAvailable: { availableFrom: '2027-03-02' },
    noLongerAvailable: { availableTo: '2027-03-01' },
    otherCity: { city: 'cassino' },
    taken: { status: 'taken' },
    type: { type: 'flat', priceMonthly: 401 },
    areaIds: { area: 'rome-eur', priceMonthly: 402 },
    billsIncluded: { billsIncluded: false, priceMonthly: 403 },
    furnished: { furnished: false, priceMonthly: 404 },
  });
  await seedBulk(listings.length, (index) => [
    `housingListings/${listings[index][0]}`,
    buildListingDocument('poster', { ...matching, ...listings[index][1], createdAt: 100 - index }),
  ]);
  const optionalFilters = Object.entries({
    type: 'room',
    areaIds: ['rome-san-lorenzo', 'rome-pigneto'],
    billsIncluded: true,
    furnished: true,
  });

  for (let mask = 0; mask < 16; mask++) {
    const isApplied = (_, index) => mask & (1 << index);
    const filters = {
      minPrice: 300,
      maxPrice: 450,
      moveInDate: '2027-03-01',
      ...Object.fromEntries(optionalFilters.filter(isApplied)),
    };
    const remainingIds = optionalFilters.map(([name]) => name).filter((name) => !(name in filters));
    expect(getIds(await fetchListingPage(buildSearch(filters), null))).toEqual([
      'lowerBound',
      'upperBound',
      ...remainingIds,
    ]);
    expect(getIds(await fetchListingPage(buildSearch(filters, 'cheapest'), null))).toEqual([
      'lowerBound',
      ...remainingIds,
      'upperBound',
    ]);
    expect(await fetchListingCount(buildSearch(filters))).toBe(2 + remainingIds.length);
  }
});

test('areas that exceed the size of one query still give the exact rows and count', async () => {
  const cityAreaIds = getCityAreas('rome').map(({ id }) => id);
  const fields = { priceMonthly: 400, billsIncluded: true, furnished: true };
  await seedBulk(cityAreaIds.length, (index) => [
    `housingListings/${cityAreaIds[index]}`,
    buildListingDocument('poster', { ...fields, area: cityAreaIds[index], createdAt: 100 - index }),
  ]);
  const filters = {
    type: 'room',
    billsIncluded: true,
    furnished: true,
    minPrice: 300,
    maxPrice: 450,
    moveInDate: '2027-03-01',
  };

  // Each area repeats 10 filters, so 9 areas and 5 sort orders are the most within the limit of 100.
  for (const [areaCount, expectedFetchCount] of [
    [9, 1],
    [10, 2],
    [MAX_FILTER_AREAS, 2],
  ]) {
    const areaIds = cityAreaIds.slice(-areaCount);
    const search = buildSearch({ ...filters, areaIds });
    const fetchPage = jest.fn((cursor) => fetchListingPage(search, cursor));
    expect(getIds(await fillPage(fetchPage, null, () => true))).toEqual(areaIds);
    expect(fetchPage).toHaveBeenCalledTimes(expectedFetchCount);
    expect(await fetchListingCount(search)).toBe(areaCount);
  }
});

test('a repeated save makes one listing, and an edit keeps its status', async () => {
  await saveListing('draft', 'student', buildListingContent('student'));
  await setListingStatus('draft', 'taken');
  await saveListing('draft', 'student', buildListingContent('student', { priceMonthly: 500 }));
  const { rows } = await fetchOwnerListingPage('student', ['active', 'taken', 'hidden'], null);
  expect(rows).toMatchObject([{ id: 'draft', priceMonthly: 500, status: 'taken' }]);
});
