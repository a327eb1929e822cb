import { normalizeEmail, type User } from '@cortile/domain';
import type { Firestore } from 'firebase-admin/firestore';

/** Resolves to the uid of the account that signs in with `email`. */
export function setUserRole(db: Firestore, email: string, role: User['role']): Promise<string> {
  // A query instead of the entry's id, which would need HMAC_SECRET on the operator's computer.
  const entryQuery = db
    .collection('emailIndex')
    .where('purpose', '==', 'signIn')
    .where('email', '==', normalizeEmail(email));

  return db.runTransaction(async (transaction) => {
    const [entry] = (await transaction.get(entryQuery)).docs;
    if (!entry) throw new Error(`No account signs in with ${email}.`);
    const user = await transaction.get(db.doc(`users/${entry.get('userId') as string}`));
    if (!user.exists) throw new Error(`The account of ${email} has not finished Profile setup.`);
    const status = user.get('status') as User['status'];
    if (role === 'moderator' && status !== 'active') {
      throw new Error(`The account of ${email} has status ${status}; expected active.`);
    }
    transaction.update(user.ref, { role });
    return user.id;
  });
}
