import { toRecord, toRecordOrNull, type ModerationCase, type Report } from '@cortile/domain';
import { forEachPage } from '../common/paging';
import type { Services } from '../common/services';
import { buildOutcomeNotificationId, buildReportQuery, getCaseReference, writeCase } from './cases';
import { getEvidencePrefix } from './evidence';

/** Deletes a case with all that names its target. The document goes last, so a retry finds it. */
export async function deleteCase({ db, objectStore }: Services, caseId: string): Promise<void> {
  await objectStore.removeByPrefix(getEvidencePrefix(caseId));
  await forEachPage(buildReportQuery(db, caseId), (documents) => {
    const batch = db.batch();
    for (const document of documents) {
      const report = toRecord<Report>(document);
      const inbox = db.collection(`users/${report.reporterId}/notifications`);
      batch.delete(inbox.doc(buildOutcomeNotificationId(report))).delete(document.ref);
    }
    return batch.commit();
  });
  await getCaseReference(db, caseId).delete();
}

/** Removes users' text and files from a closed case. The record of decisions stays. */
export function purgeEvidence({ db, objectStore }: Services, caseId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const stored = toRecordOrNull<ModerationCase>(
      await transaction.get(getCaseReference(db, caseId)),
    );
    if (stored?.status !== 'closed') return;
    const reports = await transaction.get(buildReportQuery(db, caseId));
    // Inside the transaction, whose lock stops a report or an appeal from reopening the case.
    await objectStore.removeByPrefix(getEvidencePrefix(caseId));
    for (const report of reports.docs) {
      if (report.get('status') !== 'open') transaction.update(report.ref, { note: null });
    }
    writeCase(db, transaction, {
      ...stored,
      snapshots: [],
      hiddenContent: null,
      appeals: stored.appeals.map((appeal) => ({ ...appeal, text: '' })),
      purgeAt: null,
    });
  });
}
