import { OFFER_LIFETIME_MS } from '@cortile/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { forEachPage } from '../common/paging';
import type { DailyTask, Services } from '../common/services';

/** An accepted offer stays: it holds the terms of a reservation or a sale. */
function purgeOldOffers({ clock, db }: Services): Promise<void> {
  const oldOffers = db
    .collectionGroup('offers')
    .where('status', 'in', ['pending', 'declined', 'withdrawn', 'expired'])
    .where('createdAt', '<=', Timestamp.fromMillis(clock.now() - OFFER_LIFETIME_MS));
  return forEachPage(oldOffers, (documents) =>
    db.runTransaction(async (transaction) => {
      // A buyer can replace an old offer between the query and this commit.
      const currentDocuments = await transaction.getAll(...documents.map(({ ref }) => ref));
      for (const [index, { ref, updateTime }] of documents.entries()) {
        if (currentDocuments[index]?.updateTime?.isEqual(updateTime)) transaction.delete(ref);
      }
    }),
  );
}

export const marketDailyTasks: DailyTask[] = [purgeOldOffers];
