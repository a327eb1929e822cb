import { collection, doc, initializeFirestore, runTransaction } from 'firebase/firestore';
import type { DocumentData, DocumentReference, Firestore, Transaction } from 'firebase/firestore';
import { getDependencies } from '../dependencies';

export function getDatabase(): Firestore {
  const client = getDependencies().firebase;
  return (client.firestore ??= initializeFirestore(client.app, client.firestoreSettings));
}

export function getCollectionReference(path: string, ...segments: string[]) {
  return collection(getDatabase(), path, ...segments);
}

export function getDocumentReference(path: string, ...segments: string[]) {
  return doc(getDatabase(), path, ...segments);
}

/**
 * Every write goes through a transaction, which fails when Firestore is unreachable. `setDoc` would
 * queue instead, and later publish what the user has discarded.
 */
export function runWrite<Result>(
  write: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return runTransaction(getDatabase(), async (transaction) => write(transaction), {
    maxAttempts: 2,
  });
}

export async function updateDocument(reference: DocumentReference, fields: DocumentData) {
  await runWrite((transaction) => transaction.update(reference, fields));
}
