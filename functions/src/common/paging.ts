import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const BATCH_SIZE = 200;

/** Visits every match of `query` in bounded pages. `handlePage` may change or delete its page. */
export async function forEachPage(
  query: Query,
  handlePage: (documents: QueryDocumentSnapshot[]) => Promise<unknown>,
): Promise<void> {
  let pageQuery = query.limit(BATCH_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) await handlePage(docs);
    if (docs.length < BATCH_SIZE) return;
    pageQuery = query.startAfter(docs.at(-1)).limit(BATCH_SIZE);
  }
}

export async function deleteDocuments(db: Firestore, documents: QueryDocumentSnapshot[]) {
  const batch = db.batch();
  for (const document of documents) batch.delete(document.ref);
  await batch.commit();
}

export function deleteMatches(query: Query): Promise<void> {
  return forEachPage(query, (documents) => deleteDocuments(query.firestore, documents));
}

/**
 * Deletes the parents last, so that a retry finds them again. `recursiveDelete` on a parent deletes
 * it even when deleting a descendant failed.
 */
export async function deleteWithSubcollections(db: Firestore, documents: QueryDocumentSnapshot[]) {
  const subcollections = await Promise.all(documents.map(({ ref }) => ref.listCollections()));
  await Promise.all(subcollections.flat().map(deleteMatches));
  await deleteDocuments(db, documents);
}
