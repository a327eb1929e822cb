import { createRateLimitError, type City, type Locale, type RateLimitName } from '../common';
import type { Suspension } from '../moderation';
import type { NotificationPreferences } from '../notifications';

export const DISPLAY_NAME_LENGTH = { min: 2, max: 30 } as const;

/** `users/{uid}`, readable by its owner only. A deleted user's document has only `status`. */
export type User = NotificationPreferences & {
  id: string;
  authId: string;
  email: string;
  displayName: string;
  avatarUrl: string | null;
  city: City;
  universityId: string | null;
  verified: boolean;
  verifiedEmail: string | null;
  role: 'student' | 'moderator';
  status: 'active' | 'suspended' | 'deleted';
  /** Present while `status` is `suspended`. */
  suspension?: Suspension;
  /** True while moderation keeps the name and avatar out of the profile. */
  isProfileHidden?: boolean;
  /** Epoch milliseconds until which the rules refuse each kind of write. */
  rateLimitedUntil?: Partial<Record<RateLimitName, number>>;
  blockedIds: string[];
  blockedByIds: string[];
  locale: Locale;
  createdAt: number;
};

/** `profiles/{uid}`: the part of a user that other users can read. A hidden name is empty. */
export type Profile = Pick<
  User,
  'id' | 'displayName' | 'avatarUrl' | 'universityId' | 'verified' | 'createdAt'
> & { isSuspended?: boolean };

export type University = {
  id: string;
  name: string;
  shortName: string;
  city: City;
  emailDomains: string[];
};

/** True when either user has blocked the other. */
export function hasBlockWith(
  user: Pick<User, 'blockedIds' | 'blockedByIds'>,
  otherUserId: string,
): boolean {
  return user.blockedIds.includes(otherUserId) || user.blockedByIds.includes(otherUserId);
}

export function assertWithinRateLimit(user: User, name: RateLimitName, now: number): void {
  const remainingMs = (user.rateLimitedUntil?.[name] ?? 0) - now;
  if (remainingMs > 0) throw createRateLimitError(name, remainingMs);
}
