import { orderBy, query, serverTimestamp, where } from 'firebase/firestore';
import type { DocumentData, DocumentReference } from 'firebase/firestore';
import { getCollectionReference } from './firestore';
import { runLimitedWrite } from './limitedWrite';

/** One owner's records in `collectionPath`, newest first. */
export function buildOwnerQuery(
  collectionPath: string,
  ownerId: string,
  statuses: readonly string[],
) {
  return query(
    getCollectionReference(collectionPath),
    where('ownerId', '==', ownerId),
    where('status', 'in', statuses),
    orderBy('createdAt', 'desc'),
  );
}

/**
 * Creates or updates, so repeating a save whose acknowledgement was lost makes no duplicate.
 * `initialFields` are written on creation only.
 */
export async function saveOwnedRecord(
  limitName: 'listings' | 'items',
  reference: DocumentReference,
  editedFields: DocumentData,
  initialFields: DocumentData & { ownerId: string },
) {
  const fields = { ...editedFields, updatedAt: serverTimestamp() };
  await runLimitedWrite({ limitName, userId: initialFields.ownerId }, async (transaction) =>
    (await transaction.get(reference)).exists()
      ? transaction.update(reference, fields)
      : transaction.set(reference, { ...fields, ...initialFields, createdAt: serverTimestamp() }),
  );
}
