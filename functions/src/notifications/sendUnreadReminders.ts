import { DAY_MS, HOUR_MS, REMINDER_DELAY_MS, toRecordOrNull, type User } from '@cortile/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { defineScheduledJob } from '../common/defineTrigger';
import { forEachPage } from '../common/paging';
import type { Services } from '../common/services';
import { buildReminderMail } from './reminderMail';
import { fetchReminder, writeReminder } from './reminderSchedule';
import { sendUserMail } from './sendUserMail';
import { fetchUnreadEvents } from './unreadEvents';

const RETRY_DELAY_MS = HOUR_MS;
/** Older events are not mailed, which ends the retries for an address that always fails. */
const MAX_EVENT_AGE_MS = 2 * DAY_MS;

/** Records the e-mail as sent before it is sent, so that overlapping runs cannot both send it. */
function claimReminder({ clock, db }: Services, userId: string) {
  return db.runTransaction(async (transaction) => {
    const now = clock.now();
    const { dueAt, lastSentAt } = await fetchReminder(db, transaction, userId);
    if (dueAt === null || dueAt > now) return null;
    const user = toRecordOrNull<User>(await transaction.get(db.doc(`users/${userId}`)));
    const createdAfter = Math.max(lastSentAt, now - MAX_EVENT_AGE_MS);
    const events = user ? await fetchUnreadEvents({ db, transaction, user, createdAfter }) : [];

    const [oldestEvent] = events.sort((first, second) => first.unreadAt - second.unreadAt);
    if (!user || !oldestEvent || oldestEvent.unreadAt + REMINDER_DELAY_MS > now) {
      const nextDueAt = oldestEvent ? oldestEvent.unreadAt + REMINDER_DELAY_MS : null;
      writeReminder(db, transaction, userId, { dueAt: nextDueAt, lastSentAt });
      return null;
    }
    writeReminder(db, transaction, userId, { dueAt: null, lastSentAt: now });
    return { user, events, category: oldestEvent.category, previousSentAt: lastSentAt };
  });
}

async function sendReminder(services: Services, userId: string): Promise<void> {
  const { clock, db, webUrl } = services;
  const claim = await claimReminder(services, userId);
  if (!claim) return;
  const { user, events, category, previousSentAt } = claim;
  try {
    const mail = buildReminderMail(user.locale, webUrl, category, events);
    await sendUserMail(services, user, category, mail);
  } catch (error) {
    const retry = { dueAt: clock.now() + RETRY_DELAY_MS, lastSentAt: previousSentAt };
    await db.runTransaction((transaction) =>
      Promise.resolve(writeReminder(db, transaction, userId, retry)),
    );
    throw error;
  }
}

export const sendUnreadReminders = defineScheduledJob('every 5 minutes', async (services) => {
  const now = Timestamp.fromMillis(services.clock.now());
  const dueReminders = services.db.collectionGroup('mailReminders').where('dueAt', '<=', now);
  const errors: unknown[] = [];
  await forEachPage(dueReminders, async (reminders) => {
    // One at a time: SMTP servers limit concurrent connections.
    for (const userId of reminders.flatMap(({ ref }) => ref.parent.parent?.id ?? [])) {
      await sendReminder(services, userId).catch((error: unknown) => errors.push(error));
    }
  });
  if (errors.length > 0) {
    throw new AggregateError(errors, `Reminders failed: ${errors.map(String).join('; ')}`);
  }
});
