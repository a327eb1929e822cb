import { Timestamp } from 'firebase-admin/firestore';
import { deleteMatches, forEachPage } from '../common/paging';
import type { DailyTask, Services } from '../common/services';
import { deleteCase, purgeEvidence } from './caseRetention';

function buildDueQuery({ clock, db }: Services, collection: string, field: string) {
  return db.collection(collection).where(field, '<=', Timestamp.fromMillis(clock.now()));
}

function createCaseTask(field: 'deleteAt' | 'purgeAt', handleCase: typeof deleteCase): DailyTask {
  return (services) =>
    forEachPage(buildDueQuery(services, 'moderationCases', field), async (documents) => {
      for (const { id } of documents) await handleCase(services, id);
    });
}

function deleteExpiredBans(services: Services): Promise<void> {
  return deleteMatches(buildDueQuery(services, 'emailBans', 'expiresAt'));
}

export const moderationDailyTasks: DailyTask[] = [
  createCaseTask('deleteAt', deleteCase),
  createCaseTask('purgeAt', purgeEvidence),
  deleteExpiredBans,
];
