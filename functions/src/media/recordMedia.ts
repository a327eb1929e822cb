import { getMediaKey, toRecordOrNull } from '@cortile/domain';
import type { RecordChange } from '../common/defineTrigger';
import type { Services } from '../common/services';
import { markUploadsUsed, removeUploads } from './uploads';

/** Keeps the files that a write added to a record, and removes those that it dropped. */
export async function syncRecordMedia<Fields extends { id: string }>(
  services: Services,
  { reference, before, after }: RecordChange<Fields>,
  getUrls: (record: Fields) => string[],
): Promise<void> {
  const getKeys = (record: Fields | null) => (record ? getUrls(record).map(getMediaKey) : []);
  const excludeKeysOf = (record: Fields | null, keys: string[]) =>
    keys.filter((key) => !getKeys(record).includes(key));

  await markUploadsUsed(services, excludeKeysOf(before, getKeys(after)));
  const droppedKeys = excludeKeysOf(after, getKeys(before));
  if (droppedKeys.length === 0) return;
  // A late event must not remove a file that a later write put back.
  const current = toRecordOrNull<Fields>(await reference.get());
  await removeUploads(services, excludeKeysOf(current, droppedKeys));
}

/**
 * The lifecycle of every record with photos. A record marked `deleted` is purged with its
 * subcollections and files, the document last, so that a retry finds it again.
 */
export async function syncPhotoRecord(
  services: Services,
  change: RecordChange<{ id: string; status: string; photos: string[] }>,
): Promise<void> {
  await syncRecordMedia(services, change, (record) => record.photos);
  if (change.after?.status !== 'deleted') return;
  await removeUploads(services, change.after.photos.map(getMediaKey));
  await services.db.recursiveDelete(change.reference);
}
