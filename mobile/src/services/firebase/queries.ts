import { AppError, PAGE_SIZE, toRecord, toRecordOrNull } from '@cortile/domain';
import {
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  query,
  startAfter,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import type { Page, PageCursor, Subscribe } from '../../types/data';

// Only server results are delivered. Offline, the SDK answers from its in-memory cache, and that
// empty answer would replace the persisted rows.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function createUnavailableError(): AppError {
  return new AppError('unavailable', 'The listener has no connection to Firestore.');
}

export async function fetchRecord<Row extends { id: string }>(reference: DocumentReference) {
  return toRecordOrNull<Row>(await getDocFromServer(reference));
}

export async function fetchRecords<Row extends { id: string }>(boundedQuery: Query) {
  return (await getDocsFromServer(boundedQuery)).docs.map(toRecord<Row>);
}

export async function fetchPage<Row extends { id: string }>(
  orderedQuery: Query,
  cursor: PageCursor | null,
): Promise<Page<Row>> {
  const { docs } = await getDocsFromServer(
    query(orderedQuery, ...(cursor ? [startAfter(cursor)] : []), limit(PAGE_SIZE)),
  );
  return { rows: docs.map(toRecord<Row>), nextCursor: docs[PAGE_SIZE - 1] ?? null };
}

/** Emits null for a document that is missing or that the rules no longer let this user read. */
export function observeRecord<Row extends { id: string }>(
  reference: DocumentReference,
): Subscribe<Row | null> {
  return (observer) =>
    onSnapshot(reference, LISTEN_OPTIONS, {
      next(snapshot) {
        if (!snapshot.metadata.fromCache) observer.next(toRecordOrNull<Row>(snapshot));
        else if (!snapshot.exists()) observer.error(createUnavailableError());
      },
      error: (error) =>
        error.code === 'permission-denied' ? observer.next(null) : observer.error(error),
    });
}

export function observeRecords<Row extends { id: string }>(boundedQuery: Query): Subscribe<Row[]> {
  return (observer) =>
    onSnapshot(boundedQuery, LISTEN_OPTIONS, {
      next(snapshot) {
        if (!snapshot.metadata.fromCache) observer.next(snapshot.docs.map(toRecord<Row>));
        else if (snapshot.empty) observer.error(createUnavailableError());
      },
      error: observer.error,
    });
}
