import { ORPHANED_CASE_LIFETIME_MS, toRecord, type ModerationCase } from '@cortile/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { DocumentData, DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { deleteMatches, forEachPage } from '../common/paging';
import type { Services } from '../common/services';
import { deleteCase } from './caseRetention';

/** Rereads each match in a transaction, so that no update lands on a tombstone or a newer decision. */
function updateMatches(query: Query, getChanges: (document: DocumentSnapshot) => DocumentData) {
  return forEachPage(query, (page) =>
    query.firestore.runTransaction(async (transaction) => {
      for (const document of await transaction.getAll(...page.map(({ ref }) => ref))) {
        if (document.exists && document.get('status') !== 'deleted') {
          transaction.update(document.ref, getChanges(document));
        }
      }
    }),
  );
}

async function removeOwnedCases(services: Services, userId: string): Promise<void> {
  const cases = services.db.collection('moderationCases').where('targetOwnerId', '==', userId);
  const latestDeleteAt = services.clock.now() + ORPHANED_CASE_LIFETIME_MS;
  await updateMatches(cases, (document) => ({
    deleteAt: Timestamp.fromMillis(toRecord<ModerationCase>(document).deleteAt ?? latestDeleteAt),
    // Restoring a hidden message would bring back the key of its attachment.
    hiddenContent: null,
  }));
  await forEachPage(cases, async (documents) => {
    for (const document of documents) {
      if (document.get('status') === 'closed') await deleteCase(services, document.id);
    }
  });
}

/**
 * Removes a deleted user from block lists, reports and cases. An open case about the user stays for
 * `ORPHANED_CASE_LIFETIME_MS`, so that Suspend still applies. Safe to repeat after a crash.
 */
export async function removeModerationTraces(services: Services, userId: string): Promise<void> {
  const { db } = services;
  for (const field of ['blockedIds', 'blockedByIds']) {
    await updateMatches(db.collection('users').where(field, 'array-contains', userId), () => ({
      [field]: FieldValue.arrayRemove(userId),
    }));
  }
  await deleteMatches(db.collection('reports').where('reporterId', '==', userId));
  await updateMatches(
    db.collection('moderationCases').where('moderatorIds', 'array-contains', userId),
    (document) => ({
      moderatorIds: FieldValue.arrayRemove(userId),
      decisions: toRecord<ModerationCase>(document).decisions.map((decision) =>
        decision.moderatorId === userId ? { ...decision, moderatorId: null } : decision,
      ),
    }),
  );
  await removeOwnedCases(services, userId);
}
