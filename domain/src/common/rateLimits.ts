import { DAY_MS, HOUR_MS, SECOND_MS } from './duration';
import { AppError, type ErrorCode } from './errors';

/** Per user, except for the codes. Each is well above what a student does by hand. */
export const RATE_LIMITS = {
  codesPerEmail: { maxCount: 10, windowMs: DAY_MS },
  // A campus network puts thousands of students behind one address.
  codesPerIpAddress: { maxCount: 600, windowMs: HOUR_MS },
  // A photo is two files, with its thumbnail.
  uploads: { maxCount: 800, windowMs: DAY_MS },
  listings: { maxCount: 20, windowMs: DAY_MS },
  items: { maxCount: 50, windowMs: DAY_MS },
  posts: { maxCount: 50, windowMs: DAY_MS },
  boards: { maxCount: 20, windowMs: DAY_MS },
  comments: { maxCount: 120, windowMs: HOUR_MS },
  offers: { maxCount: 60, windowMs: DAY_MS },
  conversations: { maxCount: 60, windowMs: DAY_MS },
  messages: { maxCount: 600, windowMs: HOUR_MS },
  reports: { maxCount: 30, windowMs: DAY_MS },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;

export function createRateLimitError(
  name: RateLimitName,
  remainingMs: number,
  code: ErrorCode = 'rate_limited',
): AppError {
  const { maxCount } = RATE_LIMITS[name];
  return new AppError(code, `Rate limit ${name} reached maxCount ${maxCount}.`, {
    reason: `rateLimits.${name}`,
    maxCount,
    retryAfterSeconds: Math.ceil(remainingMs / SECOND_MS),
  });
}
