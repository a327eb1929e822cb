import type { User } from '@cortile/domain';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';

type NewUserFields = Pick<
  User,
  'id' | 'email' | 'displayName' | 'avatarUrl' | 'city' | 'universityId' | 'locale' | 'createdAt'
>;

export function buildNewUser(fields: NewUserFields): User {
  return {
    authId: fields.id,
    verified: false,
    verifiedEmail: null,
    role: 'student',
    status: 'active',
    blockedIds: [],
    blockedByIds: [],
    disabledNotifications: [],
    ...fields,
  };
}

/** Writes a user and the public profile derived from it, so that the two cannot diverge. */
export function writeUser(db: Firestore, transaction: Transaction, { id, ...user }: User): void {
  const createdAt = Timestamp.fromMillis(user.createdAt);
  transaction.set(db.doc(`users/${id}`), { ...user, createdAt });
  transaction.set(db.doc(`profiles/${id}`), {
    ...(user.status === 'suspended' && { isSuspended: true }),
    displayName: user.isProfileHidden ? '' : user.displayName,
    avatarUrl: user.isProfileHidden ? null : user.avatarUrl,
    universityId: user.universityId,
    verified: user.verified,
    createdAt,
  });
}
