import {
  CITIES,
  computeRentDistribution,
  getRentStatisticsId,
  LISTING_TYPES,
  toRecord,
  type Listing,
} from '@cortile/domain';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import { forEachPage } from '../common/paging';
import type { Services } from '../common/services';

async function fetchRentsByArea(listings: Query): Promise<Record<string, number[]>> {
  const rentsByArea: Record<string, number[]> = {};
  await forEachPage(listings.select('area', 'priceMonthly'), (documents) => {
    for (const document of documents) {
      const listing = toRecord<Pick<Listing, 'id' | 'area' | 'priceMonthly'>>(document);
      (rentsByArea[listing.area] ??= []).push(listing.priceMonthly);
    }
    return Promise.resolve();
  });
  return rentsByArea;
}

/** Replaces every summary whole, so a sample that has become too small disappears. */
export async function updateRentStatistics({
  clock,
  db,
}: Pick<Services, 'clock' | 'db'>): Promise<void> {
  const activeListings = db.collection('housingListings').where('status', '==', 'active');
  for (const city of CITIES) {
    for (const type of LISTING_TYPES) {
      const rentsByArea = await fetchRentsByArea(
        activeListings.where('city', '==', city).where('type', '==', type),
      );
      await db.doc(`rentStatistics/${getRentStatisticsId({ city, type })}`).set({
        citywide: computeRentDistribution(Object.values(rentsByArea).flat()),
        byArea: Object.fromEntries(
          Object.entries(rentsByArea).map(([area, rents]) => [
            area,
            computeRentDistribution(rents),
          ]),
        ),
        updatedAt: Timestamp.fromMillis(clock.now()),
      });
    }
  }
}
