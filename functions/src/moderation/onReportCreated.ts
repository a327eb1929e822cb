import {
  AUTO_HIDE_REPORT_COUNT,
  listReasonCounts,
  ORPHANED_CASE_LIFETIME_MS,
  reopenCase,
  toRecord,
  toRecordOrNull,
} from '@cortile/domain';
import type { ModerationCase, Report } from '@cortile/domain';
import { defineCreateTrigger } from '../common/defineTrigger';
import { countDirectWrite } from '../common/writeLimit';
import type { Services } from '../common/services';
import { buildOpenReportQuery, getCaseReference } from './cases';
import { computeEmailHmac } from './emailBans';
import { captureSnapshot } from './evidence';
import { readCaseSubjects, writeCaseAndTarget } from './hiding';

const MAX_SNAPSHOT_COUNT = 10;

function buildNewCase(report: Report, ownerEmailHmac: string | null, now: number): ModerationCase {
  const { caseId, targetType, targetId, targetParentId, targetOwnerId, reason } = report;
  return {
    id: caseId,
    targetType,
    targetId,
    targetParentId,
    targetOwnerId,
    status: 'open',
    snapshots: [],
    reasonCounts: {},
    reason,
    hiddenBy: null,
    wasHidden: false,
    hiddenContent: null,
    hasSuspension: false,
    appeals: [],
    decisions: [],
    moderatorIds: [],
    ownerEmailHmac,
    statusChangedAt: now,
    purgeAt: null,
    deleteAt: ownerEmailHmac ? null : now + ORPHANED_CASE_LIFETIME_MS,
  };
}

/** Recounts instead of incrementing, so a repeated event changes nothing. */
function countReports(moderationCase: ModerationCase, openReports: Report[]): ModerationCase {
  const reasonCounts: ModerationCase['reasonCounts'] = {};
  for (const { reason } of openReports) reasonCounts[reason] = (reasonCounts[reason] ?? 0) + 1;
  if (moderationCase.hiddenBy) return { ...moderationCase, reasonCounts };
  return {
    ...moderationCase,
    reasonCounts,
    reason: listReasonCounts({ reasonCounts })[0]?.reason ?? moderationCase.reason,
    hiddenBy: openReports.length >= AUTO_HIDE_REPORT_COUNT ? 'reports' : null,
  };
}

export async function addReportToCase(
  services: Pick<Services, 'clock' | 'db' | 'hmacSecret' | 'objectStore'>,
  report: Report,
): Promise<void> {
  const { clock, db } = services;
  // A late event must not reopen or recreate a case, or copy files that no case would delete.
  if ((await db.doc(`reports/${report.id}`).get()).get('status') !== 'open') return;
  const snapshot = await captureSnapshot(services, report);
  await db.runTransaction(async (transaction) => {
    const caseDocument = await transaction.get(getCaseReference(db, report.caseId));
    const { docs } = await transaction.get(buildOpenReportQuery(db, report.caseId));
    if (!docs.some(({ id }) => id === report.id)) return;
    const subjects = await readCaseSubjects(db, transaction, report);

    const ownerEmailHmac = subjects.owner && computeEmailHmac(services, subjects.owner.email);
    const stored =
      toRecordOrNull<ModerationCase>(caseDocument) ??
      buildNewCase(report, ownerEmailHmac, clock.now());
    const snapshots = [snapshot ?? [], stored.snapshots.filter(({ id }) => id !== snapshot?.id)]
      .flat()
      .slice(0, MAX_SNAPSHOT_COUNT);
    const openCase = reopenCase({ ...stored, snapshots }, clock.now());
    writeCaseAndTarget(
      db,
      transaction,
      countReports(openCase, docs.map(toRecord<Report>)),
      subjects,
    );
  });
}

export const onReportCreated = defineCreateTrigger<Report>(
  'reports/{reportId}',
  async (services, report, reference) => {
    const write = { userId: report.reporterId, reference, createdAt: report.createdAt };
    if ((await countDirectWrite(services, 'reports', write)) > 0) await reference.delete();
    else await addReportToCase(services, report);
  },
);
