import { assertWithinRateLimit, type RateLimitName, type User } from '@cortile/domain';
import type { Transaction } from 'firebase/firestore';
import { toAppError } from '../../utils/toAppError';
import { getDocumentReference, runWrite } from './firestore';
import { fetchRecord } from './queries';

export type LimitedWriter = { limitName: RateLimitName; userId: string };

/** The rules give no reason for a refusal, so the user document is read to tell a rate limit apart. */
export async function runLimitedWrite<Result>(
  { limitName, userId }: LimitedWriter,
  write: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await runWrite(write);
  } catch (error) {
    if (toAppError(error).code === 'not_allowed') {
      const user = await fetchRecord<User>(getDocumentReference('users', userId));
      if (user) assertWithinRateLimit(user, limitName, Date.now());
    }
    throw error;
  }
}
