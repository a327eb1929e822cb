import { getCriteriaKey } from '@cortile/domain';
import {
  buildHousingCriteria,
  buildMarketCriteria,
} from '../../../../dev/seed/builders/savedSearch';
import {
  createSavedSearch,
  deleteSavedSearch,
  fetchIsSearchSaved,
  fetchSavedSearchPage,
} from '../../../src/services/saved/savedSearchService';
import { setUpServices } from '../support/servicesHarness';

const { createUser, signInAs } = setUpServices();

const saveSearch = (criteria) => createSavedSearch('anna', criteria);
const fetchSearches = async () => (await fetchSavedSearchPage('anna')).rows;

beforeEach(async () => {
  await createUser('anna');
  signInAs('anna');
});

test('a search that differs only in order, case, accents or a minimum of 0 is not saved again', async () => {
  await saveSearch(buildHousingCriteria({ areaIds: ['rome-eur', 'rome-pigneto'] }));
  await saveSearch(buildHousingCriteria({ areaIds: ['rome-pigneto', 'rome-eur'], minPrice: 0 }));
  await saveSearch(buildMarketCriteria({ text: 'bici città' }));
  await saveSearch(buildMarketCriteria({ text: 'CITTA,  Bici' }));
  expect(await fetchSearches()).toMatchObject([
    { filters: { text: 'bici città' } },
    { targetType: 'listing' },
  ]);
  const isSaved = (text) =>
    fetchIsSearchSaved('anna', getCriteriaKey(buildMarketCriteria({ text })));
  expect([await isSaved('Citta bici'), await isSaved('bici')]).toEqual([true, false]);
});

test.each([
  ['equal', 'lamp', 1],
  ['different', 'desk', 2],
])('two concurrent saves of %s searches both succeed', async (_name, otherText, expectedCount) => {
  await Promise.all(['lamp', otherText].map((text) => saveSearch(buildMarketCriteria({ text }))));
  expect(await fetchSearches()).toHaveLength(expectedCount);
});

test('an eleventh search needs a deletion first, and a repeated deletion does not remove it', async () => {
  for (let maxPrice = 1; maxPrice <= 10; maxPrice++) {
    await saveSearch(buildMarketCriteria({ maxPrice }));
  }
  await expect(saveSearch(buildHousingCriteria())).rejects.toMatchObject({
    details: { reason: 'saved.errors.searchLimit' },
  });
  const deletedSearch = (await fetchSearches())[4];
  await deleteSavedSearch('anna', deletedSearch);
  await saveSearch(buildHousingCriteria());
  await deleteSavedSearch('anna', deletedSearch);
  const searches = await fetchSearches();
  expect(searches).toHaveLength(10);
  expect(searches[0]).toMatchObject({ id: deletedSearch.id, targetType: 'listing' });
});

test('text over the limit is refused with its reason', async () => {
  await expect(saveSearch(buildMarketCriteria({ text: 'x'.repeat(101) }))).rejects.toMatchObject({
    details: { reason: 'saved.errors.textTooLong' },
  });
});
