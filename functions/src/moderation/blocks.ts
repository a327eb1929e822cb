import { AppError, MAX_BLOCKED_USER_COUNT } from '@cortile/domain';
import { FieldValue, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
import { defineCallable } from '../common/defineCallable';

function isLiveAccount(user: DocumentSnapshot | undefined): user is DocumentSnapshot {
  return !!user?.exists && user.get('status') !== 'deleted';
}

/** Writes both sides, because rules and lists read only the caller's own document. */
function writeBlock(db: Firestore, blockerId: string, blockedId: string, isBlocked: boolean) {
  const buildChange = (userId: string) =>
    isBlocked ? FieldValue.arrayUnion(userId) : FieldValue.arrayRemove(userId);
  return db.runTransaction(async (transaction) => {
    const users = await transaction.getAll(
      db.doc(`users/${blockerId}`),
      db.doc(`users/${blockedId}`),
    );
    if (isBlocked && !users.every(isLiveAccount)) {
      throw new AppError('not_found', `Parameter userId ${blockedId} has no account.`);
    }
    const [blocker, blocked] = users;
    if (isLiveAccount(blocker))
      transaction.update(blocker.ref, { blockedIds: buildChange(blockedId) });
    if (isLiveAccount(blocked))
      transaction.update(blocked.ref, { blockedByIds: buildChange(blockerId) });
  });
}

export const blockUser = defineCallable('blockUser', async ({ db }, { userId }, caller) => {
  if (userId === caller.id) throw new AppError('invalid_input', 'Parameter userId is the caller.');
  if (caller.blockedIds.includes(userId)) return;
  if (caller.blockedIds.length >= MAX_BLOCKED_USER_COUNT) {
    throw new AppError('too_many', `blockedIds has reached ${MAX_BLOCKED_USER_COUNT} entries.`, {
      reason: 'moderation.errors.blockLimit',
    });
  }
  await writeBlock(db, caller.id, userId, true);
});

export const unblockUser = defineCallable('unblockUser', ({ db }, { userId }, caller) =>
  writeBlock(db, caller.id, userId, false),
);
