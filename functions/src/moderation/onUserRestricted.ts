import type { User } from '@cortile/domain';
import type { Query } from 'firebase-admin/firestore';
import { defineWriteTrigger } from '../common/defineTrigger';
import { forEachPage } from '../common/paging';
import type { Services } from '../common/services';
import { closeUserOffers } from '../market/closeUserOffers';
import { updateHiddenReasons, type ContentType } from './hiding';

/** A tombstone has only `status`. */
type StoredUser = Pick<User, 'id' | 'status'> & Partial<User>;

/** Each page reads the current status, so a late event cannot undo a later decision. */
async function syncSuspendedContent({ db }: Services, userId: string): Promise<void> {
  const queries: [ContentType, Query][] = [
    ['listing', db.collection('housingListings').where('ownerId', '==', userId)],
    ['item', db.collection('marketItems').where('ownerId', '==', userId)],
    ['post', db.collection('posts').where('authorId', '==', userId)],
    ['comment', db.collectionGroup('comments').where('authorId', '==', userId)],
  ];
  for (const [contentType, query] of queries) {
    await forEachPage(query, (page) =>
      db.runTransaction(async (transaction) => {
        const documents = await transaction.getAll(...page.map(({ ref }) => ref));
        const status: unknown = (await transaction.get(db.doc(`users/${userId}`))).get('status');
        if (status === 'deleted') return;
        const addedReason = status === 'suspended' ? 'suspension' : null;
        for (const document of documents) {
          updateHiddenReasons(transaction, contentType, document, ['suspension'], addedReason);
        }
      }),
    );
  }
}

/** Carries out what follows from a block, a suspension or its reversal. */
export const onUserRestricted = defineWriteTrigger<StoredUser>(
  'users/{userId}',
  async (services, { before, after }) => {
    if (!before || !after || after.status === 'deleted') return;
    if (before.status !== after.status) {
      await syncSuspendedContent(services, after.id);
      if (after.status === 'suspended') await closeUserOffers(services, after.id);
    }
    for (const blockedId of after.blockedIds ?? []) {
      if (!before.blockedIds?.includes(blockedId))
        await closeUserOffers(services, after.id, blockedId);
    }
  },
);
