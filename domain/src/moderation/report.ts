import * as v from 'valibot';
import { allowBlankInput, createTextInputSchema, encodeIssue } from '../common';

export const REPORT_REASONS = ['scam', 'offensive', 'spam', 'wrongInfo', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_NOTE_LENGTH = { min: 1, max: 500 } as const;

export type ReportTargetType = 'listing' | 'item' | 'post' | 'comment' | 'user' | 'message';

export type ReportTarget = {
  targetType: ReportTargetType;
  targetId: string;
  /** The post of a comment, or the conversation of a message. */
  targetParentId: string | null;
  targetOwnerId: string;
};

/** `reports/{reporterId}_{caseId}`: the id allows one report per user and target. */
export type Report = ReportTarget & {
  id: string;
  caseId: string;
  reporterId: string;
  reason: ReportReason;
  note: string | null;
  status: 'open' | 'actioned' | 'dismissed';
  createdAt: number;
};

export type ReportContent = Pick<Report, 'reason' | 'note'>;

export const reportFormSchema = v.object({
  reason: v.pipe(
    v.string(),
    v.picklist(REPORT_REASONS, encodeIssue('moderation.report.reasonRequired')),
  ),
  note: allowBlankInput(createTextInputSchema(REPORT_NOTE_LENGTH)),
});

export function buildReportTarget(
  targetType: ReportTargetType,
  targetId: string,
  targetOwnerId: string,
  targetParentId: string | null = null,
): ReportTarget {
  return { targetType, targetId, targetOwnerId, targetParentId };
}

/** `moderation.rules` derives the same id. */
export function buildCaseId({ targetType, targetParentId, targetId }: ReportTarget): string {
  return [targetType, targetParentId, targetId].filter((part) => part !== null).join('_');
}

export function buildReportId(reporterId: string, caseId: string): string {
  return `${reporterId}_${caseId}`;
}

export function toNewReportFields(
  reporterId: string,
  target: ReportTarget,
  content: ReportContent,
) {
  return {
    ...target,
    ...content,
    reporterId,
    caseId: buildCaseId(target),
    status: 'open',
  } as const;
}
