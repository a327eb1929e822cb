import { DAY_MS, SIGN_UP_RETENTION_DAYS, toRecordOrNull } from '@cortile/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { definePublicCallable } from '../common/defineCallable';
import { consumeRateLimit } from '../common/rateLimit';
import type { Services } from '../common/services';
import { assertEmailNotBanned } from '../moderation/emailBans';
import { getEmailIndexReference, type EmailIndexEntry } from './emailIndex';
import { consumeCode, sendCode } from './verificationCodes';

function getOrCreateUserId(services: Services, email: string): Promise<string> {
  const reference = getEmailIndexReference(services, 'signIn', email);
  const expiresAt = Timestamp.fromMillis(services.clock.now() + SIGN_UP_RETENTION_DAYS * DAY_MS);
  return services.db.runTransaction(async (transaction) => {
    const entry = toRecordOrNull<EmailIndexEntry>(await transaction.get(reference));
    if (entry?.expiresAt) transaction.update(reference, { expiresAt });
    if (entry) return entry.userId;
    await assertEmailNotBanned(services, email);
    const userId = services.db.collection('users').doc().id;
    transaction.create(reference, { purpose: 'signIn', email, userId, expiresAt });
    return userId;
  });
}

/** Never reads the account, so neither the reply nor its timing reveals whether one exists. */
export const requestSignInCode = definePublicCallable(
  'requestSignInCode',
  async (services, { email, locale }, { ipAddress }) => {
    await consumeRateLimit(services, 'codesPerIpAddress', ipAddress, 'too_many');
    await sendCode(services, { purpose: 'signIn', email, userId: null }, locale);
  },
);

export const verifySignInCode = definePublicCallable(
  'verifySignInCode',
  async (services, { email, code }) => {
    await consumeCode(services, { purpose: 'signIn', email, userId: null }, code);
    const userId = await getOrCreateUserId(services, email);
    return { token: await services.auth.createCustomToken(userId) };
  },
);
