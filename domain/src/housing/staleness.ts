import { DAY_MS } from '../common';
import type { Listing, StaleReminder } from './listing';

export const LISTING_STALE_AFTER_DAYS = 30;
export const STALE_REMINDER_TIMEOUT_MS = 7 * DAY_MS;

/** Every write by the owner changes `updatedAt`, and so answers the reminder. */
export function getUnansweredReminder({
  staleReminder,
  updatedAt,
}: Pick<Listing, 'staleReminder' | 'updatedAt'>): StaleReminder | null {
  return staleReminder?.listingUpdatedAt === updatedAt ? staleReminder : null;
}
