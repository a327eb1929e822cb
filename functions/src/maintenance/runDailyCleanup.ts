import { Timestamp } from 'firebase-admin/firestore';
import { accountDailyTasks } from '../account/dailyTasks';
import { removeAbandonedSignUps } from '../auth/removeAbandonedSignUps';
import { defineScheduledJob } from '../common/defineTrigger';
import { deleteMatches } from '../common/paging';
import type { Services } from '../common/services';
import { feedDailyTasks } from '../feed/dailyTasks';
import { housingDailyTasks } from '../housing/dailyTasks';
import { marketDailyTasks } from '../market/dailyTasks';
import { removeUnusedUploads } from '../media/uploads';
import { moderationDailyTasks } from '../moderation/dailyTasks';
import { notificationDailyTasks } from '../notifications/dailyTasks';

async function deleteExpiredDocuments({ clock, db }: Services): Promise<void> {
  const now = Timestamp.fromMillis(clock.now());
  for (const collection of ['verificationCodes', 'rateLimits']) {
    await deleteMatches(db.collection(collection).where('expiresAt', '<=', now));
  }
}

/** Each task selects its work by query, so the next run resumes whatever a crash left. */
const DAILY_TASKS = [
  deleteExpiredDocuments,
  removeAbandonedSignUps,
  removeUnusedUploads,
  ...accountDailyTasks,
  ...feedDailyTasks,
  ...housingDailyTasks,
  ...marketDailyTasks,
  ...moderationDailyTasks,
  ...notificationDailyTasks,
];

export const runDailyCleanup = defineScheduledJob('every day 04:00', async (services) => {
  const errors: unknown[] = [];
  for (const runTask of DAILY_TASKS) {
    await runTask(services).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `Daily tasks failed: ${errors.map(String).join('; ')}`);
  }
});
