import {
  DAY_MS,
  getUnansweredReminder,
  HOUR_MS,
  LISTING_STALE_AFTER_DAYS,
  STALE_REMINDER_TIMEOUT_MS,
  toRecord,
  toRecordOrNull,
} from '@cortile/domain';
import type { Listing, User } from '@cortile/domain';
import { Timestamp, type DocumentData } from 'firebase-admin/firestore';
import { forEachPage } from '../common/paging';
import type { Services } from '../common/services';
import { createNotification } from '../notifications/createNotification';
import { sendUserMail } from '../notifications/sendUserMail';
import { buildStaleListingMail } from './staleListingMail';

// Scheduler jitter or daylight saving can start the seventh run slightly before `closesAt`.
const SCHEDULE_TOLERANCE_MS = 2 * HOUR_MS;

/** Writes nothing and resolves to false if `listing` was edited, hidden or deleted since its read. */
function updateIfUnchanged({ db }: Services, listing: Listing, fields: DocumentData) {
  const reference = db.doc(`housingListings/${listing.id}`);
  return db.runTransaction(async (transaction) => {
    const current = toRecordOrNull<Listing>(await transaction.get(reference));
    const isUnchanged = current?.status === 'active' && current.updatedAt === listing.updatedAt;
    if (isUnchanged) transaction.update(reference, fields);
    return isUnchanged;
  });
}

function notifyOwner(services: Services, listing: Listing, kind: 'listingStale' | 'listingClosed') {
  return createNotification(services, listing.ownerId, {
    id: `${kind}_${listing.id}_${listing.updatedAt}`,
    kind,
    actorId: null,
    targetType: 'listing',
    targetId: listing.id,
    subject: listing.title,
  });
}

async function sendReminder(services: Services, listing: Listing, closesAt: number) {
  await notifyOwner(services, listing, 'listingStale');
  const owner = toRecordOrNull<User>(await services.db.doc(`users/${listing.ownerId}`).get());
  if (owner?.status !== 'active') return;
  const url = `${services.webUrl}/listings/${listing.id}`;
  const mail = buildStaleListingMail(owner.locale, { title: listing.title, url, closesAt });
  await sendUserMail(services, owner, 'listings', mail);
  await updateIfUnchanged(services, listing, { 'staleReminder.isSent': true });
}

/** The deadline is stored before the reminder is sent, so a dead mailbox cannot keep an ad open. */
async function startReminder(services: Services, listing: Listing) {
  const closesAt = services.clock.now() + STALE_REMINDER_TIMEOUT_MS;
  const isStarted = await updateIfUnchanged(services, listing, {
    staleReminder: {
      listingUpdatedAt: Timestamp.fromMillis(listing.updatedAt),
      closesAt: Timestamp.fromMillis(closesAt),
      isSent: false,
    },
  });
  if (isStarted) await sendReminder(services, listing, closesAt);
}

/** Leaves `updatedAt`, so the unanswered reminder tells the app why the listing was closed. */
async function closeListing(services: Services, listing: Listing) {
  const isClosed = await updateIfUnchanged(services, listing, { status: 'taken' });
  if (isClosed) await notifyOwner(services, listing, 'listingClosed');
}

async function processStaleListing(services: Services, listing: Listing): Promise<void> {
  const reminder = getUnansweredReminder(listing);
  if (!reminder) {
    await startReminder(services, listing);
  } else if (reminder.closesAt <= services.clock.now() + SCHEDULE_TOLERANCE_MS) {
    await closeListing(services, listing);
  } else if (!reminder.isSent) {
    await sendReminder(services, listing, reminder.closesAt);
  }
}

/** Reminds the owners of unchanged listings, and closes those whose reminder has timed out. */
export async function processStaleListings(services: Services): Promise<void> {
  const cutoff = Timestamp.fromMillis(services.clock.now() - LISTING_STALE_AFTER_DAYS * DAY_MS);
  const staleListings = services.db
    .collection('housingListings')
    .where('status', '==', 'active')
    .where('updatedAt', '<=', cutoff)
    .orderBy('updatedAt');
  const errors: unknown[] = [];
  await forEachPage(staleListings, async (documents) => {
    for (const listing of documents.map(toRecord<Listing>)) {
      await processStaleListing(services, listing).catch((error: unknown) => errors.push(error));
    }
  });
  if (errors.length > 0) {
    throw new AggregateError(errors, `Processing failed for ${errors.length} stale listing(s).`);
  }
}
