import { AppError, toRecordOrNull, type ModerationCase, type Report } from '@cortile/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';

export function getCaseReference(db: Firestore, caseId: string) {
  return db.doc(`moderationCases/${caseId}`);
}

export function buildReportQuery(db: Firestore, caseId: string) {
  return db.collection('reports').where('caseId', '==', caseId);
}

export function buildOpenReportQuery(db: Firestore, caseId: string) {
  return buildReportQuery(db, caseId).where('status', '==', 'open');
}

/** The id of the inbox entry that tells a reporter the outcome. */
export function buildOutcomeNotificationId({ caseId }: Report): string {
  return `report_${caseId}`;
}

export function requireCase(snapshot: DocumentSnapshot): ModerationCase {
  const moderationCase = toRecordOrNull<ModerationCase>(snapshot);
  if (!moderationCase) throw new AppError('not_found', `Case ${snapshot.id} does not exist.`);
  return moderationCase;
}

export function writeCase(
  db: Firestore,
  transaction: Transaction,
  { id, ...fields }: ModerationCase,
) {
  const toTimestamp = (time: number | null) => (time === null ? null : Timestamp.fromMillis(time));
  transaction.set(getCaseReference(db, id), {
    ...fields,
    statusChangedAt: toTimestamp(fields.statusChangedAt),
    purgeAt: toTimestamp(fields.purgeAt),
    deleteAt: toTimestamp(fields.deleteAt),
  });
}
