import { timingSafeEqual } from 'node:crypto';
import { AppError, toRecordOrNull, type User } from '@cortile/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { definePublicCallable } from '../common/defineCallable';
import { computeHmac } from '../common/hmac';
import type { Services } from '../common/services';

/** The token never expires: the link in an old e-mail must work, and it grants nothing else. */
function computeUnsubscribeToken(services: Services, userId: string): string {
  return computeHmac(services, 'unsubscribe', userId);
}

export function buildUnsubscribeUrl(services: Services, userId: string): string {
  const query = new URLSearchParams({ userId, token: computeUnsubscribeToken(services, userId) });
  return `${services.webUrl}/unsubscribe?${query.toString()}`;
}

export const unsubscribeFromEmails = definePublicCallable(
  'unsubscribeFromEmails',
  async (services, { userId, token }) => {
    const expectedToken = computeUnsubscribeToken(services, userId);
    if (!timingSafeEqual(Buffer.from(token), Buffer.from(expectedToken))) {
      throw new AppError('not_allowed', 'Parameter token does not match userId.', {
        reason: 'notifications.unsubscribe.invalidMessage',
      });
    }
    const reference = services.db.doc(`users/${userId}`);
    await services.db.runTransaction(async (transaction) => {
      const user = toRecordOrNull<User>(await transaction.get(reference));
      if (!user || user.status === 'deleted') return;
      transaction.update(reference, { disabledNotifications: FieldValue.arrayUnion('email') });
    });
  },
);
