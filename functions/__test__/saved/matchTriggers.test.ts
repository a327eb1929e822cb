import { Query } from 'firebase-admin/firestore';
import { buildItemDocument } from '../../../dev/seed/builders/item';
import { buildListingDocument } from '../../../dev/seed/builders/listing';
import {
  buildHousingCriteria,
  buildMarketCriteria,
  buildSavedSearchDocument,
} from '../../../dev/seed/builders/savedSearch';
import { setUpFunctions } from '../support/functionsHarness';

const { db, functions, captureWriteEvent, createUser } = setUpFunctions();

function saveSearches(userId, criteriaList, createdAt = 0) {
  const batch = db.batch();
  for (const [index, criteria] of criteriaList.entries()) {
    const reference = db.doc(`users/${userId}/savedSearches/${index}`);
    batch.set(reference, buildSavedSearchDocument(criteria, createdAt));
  }
  return batch.commit();
}

const writeListing = (overrides = {}) =>
  captureWriteEvent('housingListings/room', (reference) =>
    reference.set(buildListingDocument('poster', overrides)),
  );
const writeItem = (overrides = {}) =>
  captureWriteEvent('marketItems/lamp', (reference) =>
    reference.set(buildItemDocument('poster', overrides)),
  );
const publishListing = async (overrides) =>
  functions.notifyListingMatches.run(await writeListing(overrides));
const publishItem = async (overrides) =>
  functions.notifyItemMatches.run(await writeItem(overrides));

async function fetchNotifications() {
  const { docs } = await db.collectionGroup('notifications').get();
  return docs.map((document) => ({ userId: document.ref.parent.parent.id, ...document.data() }));
}

/** The number of documents that each query returned during `operation`. */
async function recordQuerySizes(operation) {
  const getSpy = jest.spyOn(Query.prototype, 'get');
  await operation();
  const snapshots = await Promise.all(getSpy.mock.results.map(({ value }) => value));
  getSpy.mockRestore();
  return snapshots.map(({ size }) => size);
}

beforeEach(() => Promise.all([createUser('anna'), createUser('poster')]));

test('several matching searches and repeated deliveries give one notification', async () => {
  await saveSearches('anna', [
    buildHousingCriteria({ type: 'room' }),
    buildHousingCriteria({ maxPrice: 480 }),
    buildMarketCriteria({ text: 'LAMP' }),
    buildMarketCriteria(),
  ]);
  for (const [trigger, event] of [
    [functions.notifyListingMatches, await writeListing({ title: 'Sunny room' })],
    [functions.notifyItemMatches, await writeItem()],
  ]) {
    await Promise.all([trigger.run(event), trigger.run(event)]);
    await trigger.run(event);
  }
  const expectedFields = { userId: 'anna', kind: 'searchMatched', actorId: 'poster' };
  expect(await fetchNotifications()).toMatchObject([
    { ...expectedFields, targetType: 'item', targetId: 'lamp', subject: 'Desk lamp' },
    { ...expectedFields, targetType: 'listing', targetId: 'room', subject: 'Sunny room' },
  ]);
});

test('the poster, blocked and suspended users and later searches are not notified', async () => {
  await createUser('blocker', { blockedIds: ['poster'] });
  await createUser('blocked', { blockedByIds: ['poster'] });
  await createUser('suspended', { status: 'suspended' });
  await createUser('late');
  for (const userId of ['anna', 'poster', 'blocker', 'blocked', 'suspended']) {
    await saveSearches(userId, [buildHousingCriteria()]);
  }
  await saveSearches('late', [buildHousingCriteria()], 2000);
  await publishListing({ createdAt: 1000 });
  expect(await fetchNotifications()).toMatchObject([{ userId: 'anna' }]);
});

test('a price drop notifies only the searches that it newly matches, and only once', async () => {
  await writeListing({ priceMonthly: 500 });
  await createUser('bruno');
  await saveSearches('anna', [buildHousingCriteria({ maxPrice: 450 })]);
  await saveSearches('bruno', [buildHousingCriteria({ maxPrice: 600 })]);
  await publishListing({ priceMonthly: 450 });
  const notifications = await fetchNotifications();
  expect(notifications).toMatchObject([{ userId: 'anna' }]);
  await publishListing({ priceMonthly: 500 });
  await publishListing({ priceMonthly: 440 });
  expect(await fetchNotifications()).toEqual(notifications);
});

test('a late event does not announce a closed listing, and reopening it does', async () => {
  await saveSearches('anna', [buildHousingCriteria()]);
  const createEvent = await writeListing();
  for (const status of ['deleted', 'hidden', 'taken']) {
    await publishListing({ status });
    await functions.notifyListingMatches.run(createEvent);
  }
  expect(await fetchNotifications()).toEqual([]);
  await publishListing({ status: 'active' });
  expect(await fetchNotifications()).toHaveLength(1);
});

test('among 1,002 saved searches, a new listing or item reads only the one it matches', async () => {
  const otherCriteria = [
    buildHousingCriteria({}, 'cassino'),
    buildHousingCriteria({ type: 'flat' }),
    buildHousingCriteria({ areaIds: ['rome-eur', 'rome-pigneto'] }),
    buildHousingCriteria({ billsIncluded: true }),
    buildHousingCriteria({ furnished: true }),
    buildHousingCriteria({ maxPrice: 479 }),
    buildHousingCriteria({ minPrice: 481 }),
    buildMarketCriteria({ text: 'monitor' }),
    buildMarketCriteria({ category: 'bikes' }),
    buildMarketCriteria({ maxPrice: 39.99 }),
  ];
  for (let index = 0; index < 100; index++) await saveSearches(`user-${index}`, otherCriteria);
  await saveSearches('anna', [
    buildHousingCriteria({ type: 'room', areaIds: ['rome-eur', 'rome-san-lorenzo'] }),
    buildMarketCriteria({ text: 'desk lamp' }),
  ]);
  expect(await recordQuerySizes(publishListing)).toEqual([1]);
  expect((await recordQuerySizes(publishItem)).filter(Boolean)).toEqual([1]);
  expect(await fetchNotifications()).toHaveLength(2);

  expect(await recordQuerySizes(() => publishListing({ description: 'Repainted.' }))).toEqual([]);
  expect(await recordQuerySizes(() => publishItem({ status: 'reserved' }))).toEqual([]);
});

test('a match beyond the first page of searches is notified', async () => {
  const criteriaList = Array(10).fill(buildHousingCriteria({ maxPrice: 500 }));
  for (let index = 0; index < 20; index++) await saveSearches(`user-${index}`, criteriaList);
  await saveSearches('anna', [buildHousingCriteria({ maxPrice: 600 })]);
  expect(await recordQuerySizes(publishListing)).toEqual([200, 1]);
  expect(await fetchNotifications()).toMatchObject([{ userId: 'anna' }]);
});
