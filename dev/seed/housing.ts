import {
  DAY_MS,
  HOUR_MS,
  LISTING_STALE_AFTER_DAYS,
  STALE_REMINDER_TIMEOUT_MS,
  toCalendarDate,
} from '@cortile/domain';
import { updateRentStatistics } from '@cortile/functions/src/housing/updateRentStatistics';
import type { Firestore } from 'firebase-admin/firestore';
import { buildListingDocument, type ListingOverrides } from './builders/listing';
import { LISTING_ROWS, type ListingRow } from './housingRows';
import { drawBedroom, drawKitchen, drawLivingRoom } from './illustrations/rooms';
import { uploadIllustration } from './illustrations/uploadIllustration';

/** Belongs to the "Verified student" test login, who is asked "Still available?". */
const STALE_LISTING_ID = 'listing-12';

function getFutureDate(dayCount: number): string {
  return toCalendarDate(new Date(Date.now() + dayCount * DAY_MS));
}

function buildStaleFields(): ListingOverrides {
  const createdAt = Date.now() - LISTING_STALE_AFTER_DAYS * DAY_MS;
  const closesAt = Date.now() + STALE_REMINDER_TIMEOUT_MS;
  return { createdAt, staleReminder: { listingUpdatedAt: createdAt, closesAt, isSent: true } };
}

/** Every fourth poster fills in the required fields only. */
function buildOptionalFields([, type, area, rent]: ListingRow, index: number): ListingOverrides {
  const billsIncluded = index % 3 !== 2;
  if (index % 4 === 3) return { billsIncluded };
  const costFactor = (type === 'flat' ? 2 : 1) * (area.startsWith('rome') ? 3 : 2);
  return {
    billsIncluded,
    deposit: rent * 2,
    billsMonthly: billsIncluded ? null : 20 * costFactor,
    buildingFeesMonthly: (index % 3) * 5 * costFactor,
    contractType: index % 5 === 2 ? 'temporary' : 'student',
    ...(type !== 'flat' && { roomType: 'single', flatmateCount: 1 + (index % 3) }),
    ...(type === 'takeover' && { hasLandlordConsent: true }),
  };
}

async function seedListing(db: Firestore, row: ListingRow, index: number): Promise<void> {
  const [ownerId, type, area, priceMonthly, title, description, overrides] = row;
  const id = `listing-${index}`;
  const scenes =
    type === 'flat'
      ? [drawLivingRoom, drawBedroom, drawKitchen]
      : [drawBedroom, drawKitchen, drawLivingRoom].slice(0, 3 - (index % 3));
  const photos = await Promise.all(
    scenes.map((drawScene, photoIndex) =>
      uploadIllustration(`public/${ownerId}/${id}-${photoIndex}.jpg`, drawScene(index)),
    ),
  );
  await db.doc(`housingListings/${id}`).set(
    buildListingDocument(ownerId, {
      type,
      title,
      description,
      priceMonthly,
      furnished: index % 5 !== 4,
      city: area.startsWith('rome') ? 'rome' : 'cassino',
      area,
      availableFrom: getFutureDate(7 + ((index * 11) % 50)),
      availableTo: type === 'takeover' ? getFutureDate(200) : null,
      photos,
      createdAt: Date.now() - (1 + index * 7) * HOUR_MS,
      ...buildOptionalFields(row, index),
      ...(id === STALE_LISTING_ID && buildStaleFields()),
      ...overrides,
    }),
  );
  if (id !== STALE_LISTING_ID) return;
  await db.doc(`users/${ownerId}/notifications/listingStale_${id}`).set({
    kind: 'listingStale',
    actorId: null,
    targetType: 'listing',
    targetId: id,
    subject: title,
    isRead: false,
    createdAt: new Date(),
  });
}

export async function seedHousing(db: Firestore): Promise<void> {
  await Promise.all(LISTING_ROWS.map((row, index) => seedListing(db, row, index)));
  await updateRentStatistics({ db, clock: Date });
}
