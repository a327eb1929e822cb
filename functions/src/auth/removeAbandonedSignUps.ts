import { toRecordOrNull } from '@cortile/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { forEachPage } from '../common/paging';
import type { Services } from '../common/services';
import type { EmailIndexEntry } from './emailIndex';

/** Erases whoever signed in but never finished Profile setup, and so cannot reach Delete account. */
export function removeAbandonedSignUps({ clock, db }: Services): Promise<void> {
  const now = Timestamp.fromMillis(clock.now());
  return forEachPage(db.collection('emailIndex').where('expiresAt', '<=', now), (page) =>
    db.runTransaction(async (transaction) => {
      // Reread, because a sign-in or Profile setup may have changed `expiresAt` since the query.
      for (const document of await transaction.getAll(...page.map(({ ref }) => ref))) {
        const entry = toRecordOrNull<EmailIndexEntry>(document);
        if (!entry?.expiresAt || entry.expiresAt > now.toMillis()) continue;
        transaction.delete(document.ref);
        transaction.set(db.doc(`accountDeletions/${entry.userId}`), { requestedAt: now });
      }
    }),
  );
}
