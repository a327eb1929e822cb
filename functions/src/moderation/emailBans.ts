import { AppError, EMAIL_BAN_DURATION_MS, toRecordOrNull } from '@cortile/domain';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { computeHmac } from '../common/hmac';
import type { Services } from '../common/services';

/** `emailBans/{emailHmac}`, server-only. It holds neither the address nor a uid. */
type EmailBan = { id: string; expiresAt: number };

export function computeEmailHmac(services: Pick<Services, 'hmacSecret'>, email: string): string {
  return computeHmac(services, 'ban', email);
}

export function getEmailBanReference(db: Firestore, emailHmac: string) {
  return db.doc(`emailBans/${emailHmac}`);
}

export function writeEmailBan(
  { clock, db }: Services,
  transaction: Transaction,
  emailHmac: string,
) {
  transaction.set(getEmailBanReference(db, emailHmac), {
    expiresAt: Timestamp.fromMillis(clock.now() + EMAIL_BAN_DURATION_MS),
  });
}

/** Call it only once the caller has proved the address, because the refusal reveals the ban. */
export async function assertEmailNotBanned(services: Services, email: string): Promise<void> {
  const reference = getEmailBanReference(services.db, computeEmailHmac(services, email));
  const ban = toRecordOrNull<EmailBan>(await reference.get());
  if (ban && ban.expiresAt > services.clock.now()) {
    throw new AppError('not_allowed', 'Parameter email belonged to a suspended account.', {
      reason: 'moderation.errors.emailBanned',
    });
  }
}
