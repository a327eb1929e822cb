import type { ContentPreview } from '../chat';
import { DAY_MS } from '../common';
import { REPORT_REASONS, type ReportReason, type ReportTarget } from './report';

export const AUTO_HIDE_REPORT_COUNT = 3;
/** How long evidence outlives the closing of its case. */
export const CASE_RETENTION_MS = 30 * DAY_MS;
/** How long an open case outlives its owner's account. The daily job adds up to a day, making 30. */
export const ORPHANED_CASE_LIFETIME_MS = 29 * DAY_MS;
export const EMAIL_BAN_DURATION_MS = 365 * DAY_MS;
export const CONTEXT_MESSAGE_COUNT = 5;
export const MAX_BLOCKED_USER_COUNT = 1000;
export const APPEAL_TEXT_LENGTH = { min: 10, max: 1000 } as const;

export type HiddenReason = 'reports' | 'moderator' | 'suspension';

export const CASE_ACTIONS = [
  'hide',
  'dismiss',
  'restore',
  'rejectAppeal',
  'suspend',
  'unsuspend',
] as const;
export type CaseAction = (typeof CASE_ACTIONS)[number];

/** A preset or a meeting response has no `text`: the app words it in the moderator's language. */
export type EvidenceText = Omit<ContentPreview, 'type'>;

/** One version of a target, as a reporter saw it. */
export type TargetSnapshot = EvidenceText & {
  /** A digest of the content, so that each version is stored once. */
  id: string;
  title: string;
  priceCents: number | null;
  /** Keys of the moderator-only copies of its files. */
  mediaKeys: string[];
  /** The copy of the first photo's thumbnail, for the queue. */
  thumbnailKey: string | null;
  /** The messages before a reported one, oldest first. `text` is empty for an attachment. */
  contextMessages: (EvidenceText & { isFromOwner: boolean })[];
};

export type Decision = {
  action: CaseAction;
  /** Null once that moderator's account is deleted. */
  moderatorId: string | null;
  decidedAt: number;
};

export type AppealSubject = 'hiding' | 'suspension';
export type AppealStatus = 'pending' | 'accepted' | 'rejected';
export type Appeal = { subject: AppealSubject; text: string; status: AppealStatus };

/** `moderationCases/{caseId}`: one per reported target, readable by moderators only. */
export type ModerationCase = ReportTarget & {
  id: string;
  status: 'open' | 'closed';
  /** Newest first. */
  snapshots: TargetSnapshot[];
  /** Counts the reports since the last decision, or those that it closed. */
  reasonCounts: Partial<Record<ReportReason, number>>;
  /** What the owner is told: the most reported reason, unless a moderator has hidden the target. */
  reason: ReportReason;
  hiddenBy: Exclude<HiddenReason, 'suspension'> | null;
  /** True once the target has been hidden, which is when its owner learns of the case. */
  wasHidden: boolean;
  /** The content that hiding removed from a message document. */
  hiddenContent: object | null;
  /** True while the owner is suspended because of this case. */
  hasSuspension: boolean;
  appeals: Appeal[];
  decisions: Decision[];
  /** The moderators in `decisions`, for the query of account deletion. */
  moderatorIds: string[];
  /** Lets Suspend ban an owner who has deleted the account. */
  ownerEmailHmac: string | null;
  statusChangedAt: number;
  /** When the evidence of a closed case is purged. */
  purgeAt: number | null;
  /** When the whole case is deleted. Set once the owner's account is. */
  deleteAt: number | null;
};

/** The part of a case that its owner is told. */
export type OwnCase = Pick<ModerationCase, 'targetType' | 'reason' | 'hiddenBy'> & {
  excerpt: string;
  appealStatus: AppealStatus | null;
};

export type Suspension = {
  caseId: string;
  reason: ReportReason;
  appealStatus: AppealStatus | null;
};

/** The reported reasons with their counts, most frequent first. */
export function listReasonCounts({ reasonCounts }: Pick<ModerationCase, 'reasonCounts'>) {
  return REPORT_REASONS.map((reason) => ({ reason, count: reasonCounts[reason] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

export function getCaseExcerpt({ snapshots: [snapshot] }: ModerationCase): string {
  return snapshot ? snapshot.title || snapshot.text : '';
}

export function getAppealStatus({ appeals }: ModerationCase, subject: AppealSubject) {
  return appeals.find((appeal) => appeal.subject === subject)?.status ?? null;
}

export function hasPendingAppeal({ appeals }: Pick<ModerationCase, 'appeals'>): boolean {
  return appeals.some(({ status }) => status === 'pending');
}

/** An open case keeps its position in the queue. */
export function reopenCase(moderationCase: ModerationCase, now: number): ModerationCase {
  if (moderationCase.status === 'open') return moderationCase;
  return { ...moderationCase, status: 'open', statusChangedAt: now, purgeAt: null };
}
