import { AppError, isOwnPublicPhoto, toRecordOrNull, type User } from '@cortile/domain';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { buildSignInEntryQuery, getEmailIndexReference } from '../auth/emailIndex';
import { defineAccountCallable } from '../common/defineCallable';
import { buildNewUser, writeUser } from './writeUser';

/** Makes the sign-in entry of `userId` permanent, and returns its address. */
async function claimSignInEmail(db: Firestore, transaction: Transaction, userId: string) {
  const [entry] = (await transaction.get(buildSignInEntryQuery(db, userId))).docs;
  // An Auth user that did not come through verifySignInCode has no entry, and gets no account.
  if (!entry) throw new AppError('not_allowed', 'The caller has no sign-in address.');
  transaction.update(entry.ref, { expiresAt: FieldValue.delete() });
  return entry.get('email') as string;
}

export const saveProfile = defineAccountCallable(
  'saveProfile',
  ['new', 'active'],
  async (services, input, caller) => {
    const { clock, db } = services;
    if (input.avatarUrl && !isOwnPublicPhoto(input.avatarUrl, caller.id)) {
      throw new AppError('invalid_input', 'Parameter avatarUrl is not a photo of the caller.');
    }
    if (input.universityId && !(await db.doc(`universities/${input.universityId}`).get()).exists) {
      throw new AppError('invalid_input', `Unknown universityId ${input.universityId}.`);
    }

    await db.runTransaction(async (transaction) => {
      const stored = toRecordOrNull<User>(await transaction.get(db.doc(`users/${caller.id}`)));
      if (stored && stored.status !== 'active') {
        throw new AppError('not_allowed', `Account status changed to ${stored.status}.`);
      }
      const user = stored
        ? { ...stored, ...input }
        : buildNewUser({
            ...input,
            id: caller.id,
            email: await claimSignInEmail(db, transaction, caller.id),
            createdAt: clock.now(),
          });
      if (stored?.verifiedEmail && stored.universityId !== input.universityId) {
        transaction.delete(getEmailIndexReference(services, 'university', stored.verifiedEmail));
        user.verified = false;
        user.verifiedEmail = null;
      }
      writeUser(db, transaction, user);
    });
  },
);
