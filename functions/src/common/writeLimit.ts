import {
  DAY_MS,
  RATE_LIMITS,
  toRecordOrNull,
  type RateLimitName,
  type User,
} from '@cortile/domain';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import type { RecordChange } from './defineTrigger';
import { computeHmac } from './hmac';
import type { Services } from './services';

const WRITE_KEY_LENGTH = 12;

type CountedWrite = { userId: string; reference: DocumentReference; createdAt: number };

/**
 * Counts a document that a client created directly, and returns how far past the limit it is: 0
 * within it. A full window sets `rateLimitedUntil` on the user, which the rules then enforce.
 *
 * The window derives from `createdAt`, not from the event's arrival, so a backlog of events is never
 * mistaken for a burst. Each write is listed by key, so a repeated event counts once.
 */
export function countDirectWrite(
  services: Services,
  name: RateLimitName,
  { userId, reference, createdAt }: CountedWrite,
): Promise<number> {
  const { db } = services;
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const windowEnd = (Math.floor(createdAt / windowMs) + 1) * windowMs;
  const windowReference = db.doc(
    `rateLimits/${computeHmac(services, name, userId, String(windowEnd))}`,
  );
  const writeKey = computeHmac(services, reference.path, String(createdAt)).slice(
    0,
    WRITE_KEY_LENGTH,
  );

  return db.runTransaction(async (transaction) => {
    const storedKeys = ((await transaction.get(windowReference)).get('writeKeys') ??
      []) as string[];
    const writeKeys = [...new Set([...storedKeys, writeKey])];
    if (writeKeys.length === maxCount) {
      const userReference = db.doc(`users/${userId}`);
      const user = toRecordOrNull<User>(await transaction.get(userReference));
      if (user && user.status !== 'deleted' && (user.rateLimitedUntil?.[name] ?? 0) < windowEnd) {
        transaction.update(userReference, { [`rateLimitedUntil.${name}`]: windowEnd });
      }
    }
    transaction.set(windowReference, {
      // Bounds the document's size. A write that is left out counts as the next one each time.
      writeKeys: writeKeys.slice(0, 2 * maxCount),
      // Failed events are redelivered for up to a day.
      expiresAt: Timestamp.fromMillis(windowEnd + DAY_MS),
    });
    return Math.max(0, writeKeys.indexOf(writeKey) + 1 - maxCount);
  });
}

type Content = { createdAt: number } & ({ ownerId: string } | { authorId: string });

/** Marks new content as deleted if a burst got it past the limit. Returns whether it did. */
export async function deleteIfOverLimit(
  services: Services,
  name: RateLimitName,
  { reference, before, after }: RecordChange<Content>,
): Promise<boolean> {
  if (before || !after) return false;
  const userId = 'ownerId' in after ? after.ownerId : after.authorId;
  const write = { userId, reference, createdAt: after.createdAt };
  if ((await countDirectWrite(services, name, write)) === 0) return false;
  await services.db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists)
      transaction.update(reference, { status: 'deleted' });
  });
  return true;
}
