import { toRecord, type User } from '@cortile/domain';
import { Timestamp, type Query, type Transaction } from 'firebase-admin/firestore';
import { defineAccountCallable } from '../common/defineCallable';
import type { Services } from '../common/services';
import { computeEmailHmac, writeEmailBan } from '../moderation/emailBans';
import { deleteAuthUser } from './deletionJob';
import { USER_DATA_SOURCES } from './userDataSources';

const LISTED_SOURCE_NAMES = ['listings', 'items', 'posts'] as const;
/** Bounds the transaction. The job, which starts on its commit, removes any further records. */
const MAX_HIDDEN_RECORDS_PER_SOURCE = 150;

async function fetchReferences(transaction: Transaction, queries: Query[]) {
  const snapshots = await Promise.all(queries.map((query) => transaction.get(query.select())));
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref));
}

async function closeAccount(services: Services, transaction: Transaction, userId: string) {
  const { clock, db } = services;
  const userReference = db.doc(`users/${userId}`);
  const user = toRecord<User>(await transaction.get(userReference));
  if (user.status === 'deleted') return;

  const listedReferences = await fetchReferences(
    transaction,
    LISTED_SOURCE_NAMES.map((name) =>
      USER_DATA_SOURCES[name].buildQuery(db, userId).limit(MAX_HIDDEN_RECORDS_PER_SOURCE),
    ),
  );
  // The job does not know the addresses, and a sign-in code holds no uid.
  const emails = [user.email, user.verifiedEmail].filter((email) => email !== null);
  const emailReferences = await fetchReferences(transaction, [
    db.collection('emailIndex').where('userId', '==', userId),
    db.collection('verificationCodes').where('email', 'in', emails),
  ]);

  // Not `deleted`: the triggers of that status would put the uid in other users' notifications.
  for (const reference of listedReferences) transaction.update(reference, { status: 'hidden' });
  for (const reference of emailReferences) transaction.delete(reference);
  transaction.delete(db.doc(`profiles/${userId}`));
  if (user.status === 'suspended') {
    writeEmailBan(services, transaction, computeEmailHmac(services, user.email));
  }
  // Without this tombstone, an ID token that is still valid could repeat Profile setup.
  transaction.set(userReference, { status: 'deleted' });
  transaction.create(db.doc(`accountDeletions/${userId}`), {
    requestedAt: Timestamp.fromMillis(clock.now()),
  });
}

export const deleteAccount = defineAccountCallable(
  'deleteAccount',
  ['active', 'suspended'],
  async (services, _input, caller) => {
    await services.db.runTransaction((transaction) =>
      closeAccount(services, transaction, caller.id),
    );
    await deleteAuthUser(services, caller.id);
  },
);
