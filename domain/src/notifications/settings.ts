import { HOUR_MS, MINUTE_MS } from '../common';

/** How long a message or offer stays unread before an e-mail tells of it. */
export const REMINDER_DELAY_MS = 15 * MINUTE_MS;
/** The least time between two such e-mails to one user. */
export const REMINDER_INTERVAL_MS = 6 * HOUR_MS;

/** Each category has one switch in Settings, and one channel on Android. */
export const NOTIFICATION_CATEGORIES = [
  'messages',
  'offers',
  'comments',
  'listings',
  'savedSearches',
  'moderation',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** `notifications.rules` repeats this list. */
export const NOTIFICATION_SETTINGS = [...NOTIFICATION_CATEGORIES, 'email'] as const;
export type NotificationSetting = (typeof NOTIFICATION_SETTINGS)[number];

/** Only the switches that are off are stored, so a new category starts on for every user. */
export type NotificationPreferences = { disabledNotifications: NotificationSetting[] };

export function isNotificationEnabled(
  { disabledNotifications }: NotificationPreferences,
  setting: NotificationSetting,
): boolean {
  return !disabledNotifications.includes(setting);
}
