import { buildCaseId, buildReportId, toNewReportFields } from '@cortile/domain';
import type { Report, ReportContent, ReportTarget } from '@cortile/domain';
import { serverTimestamp } from 'firebase/firestore';
import { getDocumentReference } from '../firebase/firestore';
import { runLimitedWrite } from '../firebase/limitedWrite';
import { fetchRecord } from '../firebase/queries';

function getReportReference(reporterId: string, caseId: string) {
  return getDocumentReference('reports', buildReportId(reporterId, caseId));
}

export function fetchOwnReport(reporterId: string, caseId: string) {
  return fetchRecord<Report>(getReportReference(reporterId, caseId));
}

export function createReport(reporterId: string, target: ReportTarget, content: ReportContent) {
  const reference = getReportReference(reporterId, buildCaseId(target));
  const writer = { limitName: 'reports', userId: reporterId } as const;
  return runLimitedWrite<'sent' | 'duplicate'>(writer, async (transaction) => {
    if ((await transaction.get(reference)).exists()) return 'duplicate';
    const fields = toNewReportFields(reporterId, target, content);
    transaction.set(reference, { ...fields, createdAt: serverTimestamp() });
    return 'sent';
  });
}
