import { toRecord, type Post } from '@cortile/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { forEachPage } from '../common/paging';
import type { DailyTask, Services } from '../common/services';
import { syncPhotoRecord } from '../media/recordMedia';

function purgeExpiredFlashes(services: Services): Promise<void> {
  const now = Timestamp.fromMillis(services.clock.now());
  const expiredFlashes = services.db.collection('posts').where('expiresAt', '<=', now);
  return forEachPage(expiredFlashes, async (documents) => {
    for (const document of documents) {
      const flash = toRecord<Post>(document);
      await syncPhotoRecord(services, {
        reference: document.ref,
        before: flash,
        after: { ...flash, status: 'deleted' },
      });
    }
  });
}

export const feedDailyTasks: DailyTask[] = [purgeExpiredFlashes];
