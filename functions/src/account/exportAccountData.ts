import { AppError, type ExportCursor, type ExportSections } from '@cortile/domain';
import { FieldPath, Timestamp, type Query } from 'firebase-admin/firestore';
import { defineAccountCallable } from '../common/defineCallable';
import { USER_DATA_SOURCES } from './userDataSources';

/** The largest record, a message of 4,000 escaped characters, keeps a response under 10 MB. */
const MAX_RECORDS_PER_PAGE = 400;

function formatTimestamps(fields: object): object {
  const json = JSON.stringify(fields, (_key, value: unknown) =>
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  );
  return JSON.parse(json) as object;
}

function listRemainingSources(cursor: ExportCursor | null) {
  const sources = Object.entries(USER_DATA_SOURCES);
  const index = cursor ? sources.findIndex(([section]) => section === cursor.section) : 0;
  if (index < 0) throw new AppError('invalid_input', 'Parameter cursor.section is unknown.');
  return sources.slice(index);
}

/** A cursor is only a position in the caller's own query, so a forged one reveals nothing. */
function startAfterPath(query: Query, path: string): Query {
  try {
    return query.startAfter(query.firestore.doc(path));
  } catch {
    throw new AppError('invalid_input', 'Parameter cursor.path is not in cursor.section.');
  }
}

export const exportAccountData = defineAccountCallable(
  'exportAccountData',
  ['active', 'suspended'],
  async (services, { cursor }, caller) => {
    const sections: ExportSections = {};
    let remainingCount = MAX_RECORDS_PER_PAGE;
    for (const [section, { buildQuery, exportFields }] of listRemainingSources(cursor)) {
      if (!exportFields) continue;
      const query = buildQuery(services.db, caller.id).orderBy(FieldPath.documentId());
      const pageQuery = section === cursor?.section ? startAfterPath(query, cursor.path) : query;
      const { docs } = await pageQuery.limit(remainingCount).get();
      sections[section] = await Promise.all(
        docs.map(async (document) =>
          formatTimestamps({ id: document.id, ...(await exportFields(document.data(), services)) }),
        ),
      );
      const lastOfPage = docs[remainingCount - 1];
      if (lastOfPage) return { sections, nextCursor: { section, path: lastOfPage.ref.path } };
      remainingCount -= docs.length;
    }
    return { sections, nextCursor: null };
  },
);
