import { DAY_MS, NOTIFICATION_RETENTION_DAYS } from '@cortile/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { deleteMatches } from '../common/paging';
import type { DailyTask, Services } from '../common/services';

function deleteOldNotifications({ clock, db }: Services): Promise<void> {
  const cutoff = Timestamp.fromMillis(clock.now() - NOTIFICATION_RETENTION_DAYS * DAY_MS);
  return deleteMatches(db.collectionGroup('notifications').where('createdAt', '<=', cutoff));
}

export const notificationDailyTasks: DailyTask[] = [deleteOldNotifications];
