import { DAY_MS, DELETION_REPEAT_DAYS, MEDIA_SCOPES, toRecord } from '@cortile/domain';
import { defineCreateTrigger } from '../common/defineTrigger';
import { forEachPage } from '../common/paging';
import type { Services } from '../common/services';
import { removeModerationTraces } from '../moderation/removeModerationTraces';
import { USER_DATA_SOURCES } from './userDataSources';

/** `accountDeletions/{uid}`, server-only. */
type AccountDeletion = { id: string; requestedAt: number };

export async function deleteAuthUser({ auth }: Services, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') throw error;
  }
}

/** Stores no progress: each query finds what is left, so any run resumes an interrupted one. */
async function removeUserData(services: Services, userId: string): Promise<void> {
  for (const { buildQuery, removePage } of Object.values(USER_DATA_SOURCES)) {
    if (!removePage) continue;
    await forEachPage(buildQuery(services.db, userId), (documents) =>
      removePage(services, documents, userId),
    );
  }
  await removeModerationTraces(services, userId);
  await deleteAuthUser(services, userId);
  for (const scope of MEDIA_SCOPES) {
    await services.objectStore.removeByPrefix(`${scope}/${userId}/`);
  }
}

export const onAccountDeletionCreated = defineCreateTrigger<AccountDeletion>(
  'accountDeletions/{userId}',
  (services, { id }) => removeUserData(services, id),
);

export async function resumeAccountDeletions(services: Services): Promise<void> {
  const cutoff = services.clock.now() - DELETION_REPEAT_DAYS * DAY_MS;
  const errors: unknown[] = [];
  await forEachPage(services.db.collection('accountDeletions'), async (documents) => {
    for (const document of documents) {
      const { id, requestedAt } = toRecord<AccountDeletion>(document);
      try {
        await removeUserData(services, id);
        if (requestedAt <= cutoff) await document.ref.delete();
      } catch (error) {
        // One failing account must not hold up the deletion of the others.
        errors.push(error);
      }
    }
  });
  if (errors.length > 0) {
    throw new AggregateError(errors, `Account deletions failed: ${errors.map(String).join('; ')}`);
  }
}
