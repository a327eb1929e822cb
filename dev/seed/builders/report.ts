import { buildCaseId, buildReportId, toNewReportFields } from '@cortile/domain';
import type { ReportContent, ReportTarget } from '@cortile/domain';
import type { Firestore } from 'firebase-admin/firestore';

export function getReportPath(reporterId: string, target: ReportTarget): string {
  return `reports/${buildReportId(reporterId, buildCaseId(target))}`;
}

export function buildReportDocument(
  reporterId: string,
  target: ReportTarget,
  content: Partial<ReportContent> = {},
) {
  const fields = toNewReportFields(reporterId, target, { reason: 'scam', note: null, ...content });
  return { ...fields, createdAt: new Date() };
}

/** Stores a report as the app would, and returns its path. `onReportCreated` opens the case. */
export async function createReport(
  db: Firestore,
  reporterId: string,
  target: ReportTarget,
  content: Partial<ReportContent> = {},
): Promise<string> {
  const path = getReportPath(reporterId, target);
  await db.doc(path).set(buildReportDocument(reporterId, target, content));
  return path;
}
