import type { User } from '@cortile/domain';
import universities from '@cortile/functions/data/universities.json';
import { getEmailIndexReference } from '@cortile/functions/src/auth/emailIndex';
import { buildNewUser, writeUser } from '@cortile/functions/src/profile/writeUser';
import type { Firestore } from 'firebase-admin/firestore';
import { DEV_HMAC_SECRET } from '../functions-entry/hmacSecret';

export type AccountFields = Partial<User> & Pick<User, 'id'>;

/** A Sapienza student unless `fields` says otherwise. */
export function buildUser(fields: AccountFields): User {
  const user = buildNewUser({
    email: `${fields.id.toLowerCase()}@cortile.test`,
    displayName: fields.id,
    avatarUrl: null,
    city: 'rome',
    universityId: 'sapienza',
    locale: 'en',
    createdAt: Date.now(),
    ...fields,
  });
  const domain = universities.find(({ id }) => id === user.universityId)?.emailDomains[0];
  if (user.verified && domain) user.verifiedEmail ??= `${user.id.toLowerCase()}@${domain}`;
  return user;
}

/** Writes what sign-in, Profile setup and verification would have written. */
export async function createAccount(db: Firestore, fields: AccountFields): Promise<User> {
  const user = buildUser(fields);
  const emails = [
    ['signIn', user.email],
    ['university', user.verifiedEmail],
  ] as const;
  await db.runTransaction((transaction) => {
    writeUser(db, transaction, user);
    for (const [purpose, email] of emails) {
      if (!email) continue;
      const reference = getEmailIndexReference({ db, hmacSecret: DEV_HMAC_SECRET }, purpose, email);
      transaction.set(reference, { purpose, email, userId: user.id });
    }
    return Promise.resolve();
  });
  return user;
}
