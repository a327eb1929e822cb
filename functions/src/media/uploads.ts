import { getOriginalPath, getThumbnailPath, UNUSED_UPLOAD_LIFETIME_MS } from '@cortile/domain';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { forEachPage } from '../common/paging';
import type { Services } from '../common/services';

// `uploads/{id}` tracks a file with its thumbnail. `expiresAt` is null once a record uses it.
function getUploadReference(db: Firestore, key: string) {
  return db.doc(`uploads/${getOriginalPath(key).replaceAll('/', ':')}`);
}

export async function registerUpload({ clock, db }: Services, key: string, ownerId: string) {
  const reference = getUploadReference(db, key);
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).get('expiresAt') === null) return;
    const expiresAt = Timestamp.fromMillis(clock.now() + UNUSED_UPLOAD_LIFETIME_MS);
    transaction.set(reference, { key: getOriginalPath(key), ownerId, expiresAt });
  });
}

/** Exempts files from `deleteMedia` and from the cleanup of unused uploads. */
export async function markUploadsUsed({ db }: Services, keys: readonly string[]) {
  if (keys.length === 0) return;
  await db.runTransaction(async (transaction) => {
    const uploads = await transaction.getAll(...keys.map((key) => getUploadReference(db, key)));
    for (const upload of uploads) {
      if (upload.exists) transaction.update(upload.ref, { expiresAt: null });
    }
  });
}

export async function isUploadUnused({ db }: Services, key: string): Promise<boolean> {
  return (await getUploadReference(db, key).get()).get('expiresAt') instanceof Timestamp;
}

/** Removes the files first, so that a crash leaves a document from which a retry continues. */
export async function removeUploads({ db, objectStore }: Services, keys: readonly string[]) {
  await objectStore.removeObjects([...new Set([...keys, ...keys.map(getThumbnailPath)])]);
  await Promise.all(keys.map((key) => getUploadReference(db, key).delete()));
}

export function removeUnusedUploads(services: Services): Promise<void> {
  const now = Timestamp.fromMillis(services.clock.now());
  return forEachPage(services.db.collection('uploads').where('expiresAt', '<=', now), (uploads) =>
    removeUploads(
      services,
      uploads.map((upload) => upload.get('key') as string),
    ),
  );
}
