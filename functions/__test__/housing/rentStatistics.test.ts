import { buildListingDocument } from '../../../dev/seed/builders/listing';
import { updateRentStatistics } from '../../src/housing/updateRentStatistics';
import { setUpFunctions } from '../support/functionsHarness';

const { db, getData, services } = setUpFunctions();

async function createListings(idPrefix, count, overrides) {
  const batch = db.batch();
  for (let index = 0; index < count; index++) {
    batch.set(
      db.doc(`housingListings/${idPrefix}-${index}`),
      buildListingDocument('owner', overrides),
    );
  }
  await batch.commit();
}

test('summarizes the active listings of each city and type across pages', async () => {
  await createListings('pigneto', 205, { area: 'rome-pigneto', priceMonthly: 450 });
  await createListings('eur', 7, { area: 'rome-eur', priceMonthly: 700 });
  await createListings('cassino', 8, {
    city: 'cassino',
    area: 'cassino-centro',
    priceMonthly: 220,
  });
  await createListings('flat', 7, { area: 'rome-eur', type: 'flat' });
  for (const status of ['taken', 'hidden', 'deleted']) {
    await createListings(status, 1, { area: 'rome-eur', status });
  }
  await updateRentStatistics(services);

  expect(await getData('rentStatistics/rome-room')).toMatchObject({
    citywide: { sampleSize: 212, median: 450 },
    byArea: { 'rome-pigneto': { sampleSize: 205 }, 'rome-eur': null },
  });
  expect((await getData('rentStatistics/cassino-room')).citywide.median).toBe(220);
  expect((await getData('rentStatistics/rome-flat')).citywide).toBeNull();
});

test('a repeated run counts nothing twice, and removes a sample that has become too small', async () => {
  await createListings('room', 8, {});
  await updateRentStatistics(services);
  await updateRentStatistics(services);
  expect((await getData('rentStatistics/rome-room')).citywide.sampleSize).toBe(8);

  await db.doc('housingListings/room-0').update({ status: 'taken' });
  await updateRentStatistics(services);
  expect(await getData('rentStatistics/rome-room')).toMatchObject({
    citywide: null,
    byArea: { 'rome-san-lorenzo': null },
  });
});
