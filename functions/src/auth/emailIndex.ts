import type { Firestore } from 'firebase-admin/firestore';
import { computeHmac } from '../common/hmac';
import type { Services } from '../common/services';

export type EmailPurpose = 'signIn' | 'university';

/** Maps an address to its account. The Auth record's e-mail is not used: its holder can change it. */
export type EmailIndexEntry = {
  id: string;
  purpose: EmailPurpose;
  email: string;
  userId: string;
  /** Present until Profile setup. */
  expiresAt?: number;
};

export function getEmailIndexReference(
  services: Pick<Services, 'db' | 'hmacSecret'>,
  purpose: EmailPurpose,
  email: string,
) {
  return services.db.doc(`emailIndex/${computeHmac(services, purpose, email)}`);
}

export function buildSignInEntryQuery(db: Firestore, userId: string) {
  return db
    .collection('emailIndex')
    .where('userId', '==', userId)
    .where('purpose', '==', 'signIn')
    .limit(1);
}
