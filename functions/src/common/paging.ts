import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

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

export function deleteMatches(query: Query): Promise<void> {
  return forEachPage(query, (documents) => {
    const batch = query.firestore.batch();
    for (const document of documents) batch.delete(document.ref);
    return batch.commit();
  });
}
