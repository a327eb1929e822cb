import { createRateLimitError, RATE_LIMITS, toRecordOrNull } from '@cortile/domain';
import type { ErrorCode, RateLimitName } from '@cortile/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { computeHmac } from './hmac';
import type { Services } from './services';

type RateLimitWindow = { id: string; count: number; expiresAt: number };

/** Counts one use by `subject` in a fixed window, and throws `errorCode` once the window is full. */
export async function consumeRateLimit(
  services: Services,
  name: RateLimitName,
  subject: string,
  errorCode: ErrorCode = 'rate_limited',
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const reference = services.db.doc(`rateLimits/${computeHmac(services, name, subject)}`);
  await services.db.runTransaction(async (transaction) => {
    const now = services.clock.now();
    const stored = toRecordOrNull<RateLimitWindow>(await transaction.get(reference));
    const { count, expiresAt } =
      stored && stored.expiresAt > now ? stored : { count: 0, expiresAt: now + windowMs };
    if (count >= maxCount) throw createRateLimitError(name, expiresAt - now, errorCode);
    transaction.set(reference, { count: count + 1, expiresAt: Timestamp.fromMillis(expiresAt) });
  });
}
