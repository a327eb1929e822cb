import { REMINDER_DELAY_MS, REMINDER_INTERVAL_MS, toRecordOrNull } from '@cortile/domain';
import type { NotificationCategory, User } from '@cortile/domain';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { acceptsMail } from './sendUserMail';

const REMINDER_CATEGORIES: readonly NotificationCategory[] = ['messages', 'offers'];

/**
 * `users/{uid}/mailReminders/unread`, server-only. The job reads only the documents that are due,
 * so its cost follows new activity and not the amount of old unread data.
 */
export type Reminder = { dueAt: number | null; lastSentAt: number };

function getReminderReference(db: Firestore, userId: string) {
  return db.doc(`users/${userId}/mailReminders/unread`);
}

export async function fetchReminder(
  db: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<Reminder> {
  const snapshot = await transaction.get(getReminderReference(db, userId));
  return toRecordOrNull<Reminder & { id: string }>(snapshot) ?? { dueAt: null, lastSentAt: 0 };
}

export function writeReminder(
  db: Firestore,
  transaction: Transaction,
  userId: string,
  { dueAt, lastSentAt }: Reminder,
): void {
  transaction.set(getReminderReference(db, userId), {
    dueAt: dueAt === null ? null : Timestamp.fromMillis(dueAt),
    lastSentAt: Timestamp.fromMillis(lastSentAt),
  });
}

/** Schedules a check for an event that is unread since `unreadAt`. It reads before it writes. */
export async function scheduleReminder(
  db: Firestore,
  transaction: Transaction,
  user: User,
  { category, unreadAt }: { category: NotificationCategory; unreadAt: number },
): Promise<void> {
  if (!REMINDER_CATEGORIES.includes(category) || !acceptsMail(user, category)) return;
  const reminder = await fetchReminder(db, transaction, user.id);
  const dueAt = Math.max(unreadAt + REMINDER_DELAY_MS, reminder.lastSentAt + REMINDER_INTERVAL_MS);
  if (dueAt < (reminder.dueAt ?? Infinity)) {
    writeReminder(db, transaction, user.id, { ...reminder, dueAt });
  }
}
