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
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { Page, PageCursor, Subscribe } from '../../types/data';

// Only server results are delivered. Offline, the SDK answers from its in-memory cache, and that
// empty answer would replace the persisted rows.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function createUnavailableError(): AppError {
  return new AppError('unavailable', 'The listener has no connection to Firestore.');
}

function toPage<Row extends { id: string }>(
  docs: QueryDocumentSnapshot[],
  size: number,
): Page<Row> {
  return { rows: docs.map(toRecord<Row>), nextCursor: docs[size - 1] ?? null };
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
  return toPage<Row>(docs, PAGE_SIZE);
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

function observeQuery<Value>(
  boundedQuery: Query,
  convertDocuments: (docs: QueryDocumentSnapshot[]) => Value,
): Subscribe<Value> {
  return (observer) =>
    onSnapshot(boundedQuery, LISTEN_OPTIONS, {
      next(snapshot) {
        if (!snapshot.metadata.fromCache) observer.next(convertDocuments(snapshot.docs));
        else if (snapshot.empty) observer.error(createUnavailableError());
      },
      error: observer.error,
    });
}

export function observeRecords<Row extends { id: string }>(boundedQuery: Query): Subscribe<Row[]> {
  return observeQuery(boundedQuery, (docs) => docs.map(toRecord<Row>));
}

/** Emits the first `size` rows, with a cursor from which `fetchPage` continues. */
export function observeFirstPage<Row extends { id: string }>(orderedQuery: Query, size: number) {
  return observeQuery(query(orderedQuery, limit(size)), (docs) => toPage<Row>(docs, size));
}
