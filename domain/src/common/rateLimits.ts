import { DAY_MS, HOUR_MS } from './duration';

export const RATE_LIMITS = {
  codesPerEmail: { maxCount: 10, windowMs: DAY_MS },
  // A campus network puts thousands of students behind one address.
  codesPerIpAddress: { maxCount: 600, windowMs: HOUR_MS },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;
