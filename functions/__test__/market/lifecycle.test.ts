import { HOUR_MS, OFFER_LIFETIME_MS } from '@cortile/domain';
import { closeUserOffers } from '../../src/market/closeUserOffers';
import { setUpFunctions } from '../support/functionsHarness';
import { setUpMarket } from './marketHarness';

const backend = setUpFunctions();
const { callFunction, captureWriteEvent, clock, db, functions, getData, services } = backend;
const { createItem, createOffer, fetchItem } = setUpMarket(backend);

const OFFER_PATH = 'marketItems/lamp/offers/anna';

async function fetchNotifications() {
  const { docs } = await db.collectionGroup('notifications').get();
  return docs.map(
    (entry) => `${entry.get('kind')} from ${entry.get('actorId')} to ${entry.ref.parent.parent.id}`,
  );
}

describe('onOfferWritten', () => {
  test.each([
    [null, 'pending', ['offerReceived from anna to seller']],
    ['pending', 'accepted', ['offerAccepted from seller to anna']],
    ['pending', 'declined', ['offerDeclined from seller to anna']],
    ['pending', 'withdrawn', []],
    ['accepted', 'declined', ['reservationReleased from seller to anna']],
    ['accepted', 'withdrawn', ['reservationReleased from anna to seller']],
  ])('%s → %s notifies %j, once', async (previousStatus, status, expected) => {
    const createdAt = Date.now();
    if (previousStatus) await createOffer('anna', { status: previousStatus, createdAt });
    const event = await captureWriteEvent(OFFER_PATH, () =>
      createOffer('anna', { status, createdAt }),
    );
    await functions.onOfferWritten.run(event);
    await functions.onOfferWritten.run(event);
    expect(await fetchNotifications()).toEqual(expected);
    expect((await fetchItem()).statuses).toEqual({ anna: status });
  });

  test('declines an offer that was committed after the accept', async () => {
    await callFunction('acceptOffer', 'seller', await createOffer('bruno'));
    await functions.onOfferWritten.run(
      await captureWriteEvent(OFFER_PATH, () => createOffer('anna')),
    );
    expect((await fetchItem()).statuses).toEqual({ anna: 'declined', bruno: 'accepted' });
  });
});

test('deleting a reserved item tells the buyer, and purges offers and photos', async () => {
  await createItem('lamp', { photos: [await backend.uploadFile('seller', 'public/seller/a.jpg')] });
  await callFunction('acceptOffer', 'seller', await createOffer('anna'));
  const event = await captureWriteEvent('marketItems/lamp', (item) =>
    item.update({ status: 'deleted' }),
  );
  await functions.onItemWritten.run(event);
  await functions.onItemWritten.run(event);
  expect(await fetchNotifications()).toEqual(['reservationReleased from seller to anna']);
  expect(await getData('marketItems/lamp')).toBeUndefined();
  expect(await getData(OFFER_PATH)).toBeUndefined();
  expect(backend.objectStore.objects.size).toBe(0);
});

test('the daily job purges more than a page of old offers, and keeps the accepted one', async () => {
  const statuses = ['pending', 'declined', 'withdrawn'];
  await Promise.all(
    Array.from({ length: 210 }, (_, index) =>
      createOffer(`buyer${index}`, { status: statuses[index % 3] }),
    ),
  );
  await createOffer('anna', { status: 'accepted' });
  await createOffer('bruno', { createdAt: Date.now() + HOUR_MS });
  clock.offsetMs = OFFER_LIFETIME_MS;
  await functions.runDailyCleanup.run({});
  expect((await fetchItem()).statuses).toEqual({ anna: 'accepted', bruno: 'pending' });
});

describe('closeUserOffers', () => {
  async function createAcceptedOffer(itemId, status, sellerId, buyerId) {
    await createItem(itemId, { status, reservedForId: buyerId }, sellerId);
    await createOffer(buyerId, { itemId, sellerId, status: 'accepted' });
  }

  async function fetchSummary(itemId) {
    const { status, reservedForId, statuses } = await fetchItem(itemId);
    return [status, reservedForId, statuses];
  }

  beforeEach(async () => {
    await createOffer('anna');
    await createOffer('bruno');
    await createAcceptedOffer('bike', 'reserved', 'anna', 'seller');
    await createAcceptedOffer('book', 'reserved', 'carla', 'anna');
  });

  test('with another user, closes both directions between the two and nothing else', async () => {
    await closeUserOffers(services, 'anna', 'seller');
    expect((await fetchItem()).statuses).toEqual({ anna: 'withdrawn', bruno: 'pending' });
    expect(await fetchSummary('bike')).toEqual(['available', null, { seller: 'declined' }]);
    expect(await fetchSummary('book')).toEqual(['reserved', 'anna', { anna: 'accepted' }]);
  });

  test('alone, closes all but sales, and leaves a hidden item hidden', async () => {
    await createAcceptedOffer('hidden', 'hidden', 'carla', 'anna');
    await createAcceptedOffer('hiddenSale', 'sold', 'carla', 'anna');
    await db.doc('marketItems/hiddenSale').update({ status: 'hidden' });
    await closeUserOffers(services, 'anna');
    await closeUserOffers(services, 'anna');
    expect(await fetchSummary('book')).toEqual(['available', null, { anna: 'withdrawn' }]);
    expect(await fetchSummary('hidden')).toEqual(['hidden', null, { anna: 'withdrawn' }]);
    expect(await fetchSummary('hiddenSale')).toEqual(['hidden', 'anna', { anna: 'accepted' }]);
  });
});
