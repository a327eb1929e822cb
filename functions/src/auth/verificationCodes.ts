import { randomInt, timingSafeEqual } from 'node:crypto';
import {
  AppError,
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  CODE_MAX_ATTEMPTS,
  CODE_RESEND_INTERVAL_MS,
  SECOND_MS,
  toRecordOrNull,
  type Locale,
} from '@cortile/domain';
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { computeHmac } from '../common/hmac';
import { consumeRateLimit } from '../common/rateLimit';
import type { Services } from '../common/services';
import { buildCodeMail } from './codeMail';
import type { EmailPurpose } from './emailIndex';

// Each lost race means that another attempt was counted, so a caller can lose that many in a row.
const TRANSACTION_OPTIONS = { maxAttempts: 2 * CODE_MAX_ATTEMPTS };

/** One code is live per subject. `userId` is null for sign-in, where the account is not yet known. */
export type CodeSubject = { purpose: EmailPurpose; email: string; userId: string | null };

type VerificationCode = CodeSubject & {
  id: string;
  codeHash: string;
  attempts: number;
  sentAt: number;
  expiresAt: number;
};

function getCodeReference(services: Services, { purpose, email, userId }: CodeSubject) {
  const id = computeHmac(services, 'code', purpose, email, userId ?? '');
  return services.db.doc(`verificationCodes/${id}`);
}

function assertResendAllowed(snapshot: DocumentSnapshot, now: number): void {
  const previous = toRecordOrNull<VerificationCode>(snapshot);
  const remainingMs = previous ? previous.sentAt + CODE_RESEND_INTERVAL_MS - now : 0;
  if (remainingMs > 0) {
    throw new AppError('too_many', `The resend interval ends in ${remainingMs} ms.`, {
      reason: 'resend_interval',
      retryAfterSeconds: Math.ceil(remainingMs / SECOND_MS),
    });
  }
}

/** Replaces the subject's code with a new one and e-mails it. */
export async function sendCode(services: Services, subject: CodeSubject, locale: Locale) {
  const { clock, db, mailer } = services;
  const reference = getCodeReference(services, subject);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  // Checked before the daily limit too, so that an early resend does not use up that limit.
  assertResendAllowed(await reference.get(), clock.now());
  // An account has the same daily limit as an address, so it cannot mail one address after another.
  if (subject.userId) await consumeRateLimit(services, 'codesPerEmail', subject.userId, 'too_many');
  await consumeRateLimit(services, 'codesPerEmail', subject.email, 'too_many');
  await db.runTransaction(async (transaction) => {
    const now = clock.now();
    assertResendAllowed(await transaction.get(reference), now);
    transaction.set(reference, {
      ...subject,
      codeHash: computeHmac(services, reference.id, code),
      attempts: 0,
      sentAt: Timestamp.fromMillis(now),
      expiresAt: Timestamp.fromMillis(now + CODE_LIFETIME_MS),
    });
  });

  try {
    await mailer.send({ to: subject.email, ...buildCodeMail(subject.purpose, locale, code) });
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its code is logged.
    logger.error('Sending a code failed.', { code: (error as { code?: string }).code });
    await reference.delete();
    throw new AppError('mail_failed', 'The SMTP server did not accept the message.');
  }
}

/** Uses up the subject's code, or throws `expired`, `too_many` or `wrong`. */
export async function consumeCode(services: Services, subject: CodeSubject, code: string) {
  const reference = getCodeReference(services, subject);
  const codeHash = Buffer.from(computeHmac(services, reference.id, code));

  // The error is returned from the transaction: throwing would roll back the attempt count.
  const error = await services.db.runTransaction(async (transaction) => {
    const stored = toRecordOrNull<VerificationCode>(await transaction.get(reference));
    if (!stored || stored.expiresAt <= services.clock.now()) {
      return new AppError('expired', 'No unexpired code exists for this address.');
    }
    if (stored.attempts >= CODE_MAX_ATTEMPTS) {
      return new AppError('too_many', `All ${CODE_MAX_ATTEMPTS} attempts are used.`);
    }
    if (timingSafeEqual(codeHash, Buffer.from(stored.codeHash))) {
      transaction.delete(reference);
      return null;
    }
    transaction.update(reference, { attempts: stored.attempts + 1 });
    return new AppError('wrong', 'Parameter code does not match.', {
      remainingAttempts: CODE_MAX_ATTEMPTS - stored.attempts - 1,
    });
  }, TRANSACTION_OPTIONS);
  if (error) throw error;
}
