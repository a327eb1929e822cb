import { CASE_ACTIONS, CASE_RETENTION_MS, hasPendingAppeal } from './moderationCase';
import type { Appeal, CaseAction, ModerationCase } from './moderationCase';
import type { ReportReason } from './report';

/** The buttons and the callable both derive from this. */
export function listCaseActions(moderationCase: ModerationCase): CaseAction[] {
  const { status, hiddenBy, hiddenContent, hasSuspension, targetType } = moderationCase;
  // An appeal against automatic hiding is answered by Hide or Dismiss.
  const isDecisionAppealed = hasPendingAppeal(moderationCase) && hiddenBy !== 'reports';
  const isAvailable: Record<CaseAction, boolean> = {
    hide: hiddenBy !== 'moderator',
    dismiss: status === 'open' && !isDecisionAppealed,
    restore: hiddenBy === 'moderator' && (targetType !== 'message' || hiddenContent !== null),
    rejectAppeal: isDecisionAppealed,
    suspend: !hasSuspension,
    unsuspend: hasSuspension,
  };
  return CASE_ACTIONS.filter((action) => isAvailable[action]);
}

/** A sanction hides the reported target, and states a reason to its owner. */
export function isSanction(action: CaseAction): boolean {
  return action === 'hide' || action === 'suspend';
}

function resolveAppeal(appeal: Appeal, action: CaseAction, isHidden: boolean): Appeal {
  if (appeal.status !== 'pending') return appeal;
  if (appeal.subject === 'hiding') return { ...appeal, status: isHidden ? 'rejected' : 'accepted' };
  if (action === 'unsuspend') return { ...appeal, status: 'accepted' };
  return action === 'rejectAppeal' ? { ...appeal, status: 'rejected' } : appeal;
}

type DecisionInput = { action: CaseAction; reason: ReportReason; moderatorId: string; now: number };

/** The case after an action that `listCaseActions` allows. It closes unless an appeal is left. */
export function applyDecision(
  moderationCase: ModerationCase,
  { action, reason, moderatorId, now }: DecisionInput,
): ModerationCase {
  const isHidden =
    isSanction(action) || (moderationCase.hiddenBy === 'moderator' && action !== 'restore');
  const appeals = moderationCase.appeals
    // Each suspension can be appealed once.
    .filter(({ subject }) => action !== 'suspend' || subject !== 'suspension')
    .map((appeal) => resolveAppeal(appeal, action, isHidden));
  return {
    ...moderationCase,
    ...(isSanction(action) && { reason }),
    ...(!hasPendingAppeal({ appeals }) && {
      status: 'closed',
      statusChangedAt: now,
      purgeAt: now + CASE_RETENTION_MS,
    }),
    appeals,
    hiddenBy: isHidden ? 'moderator' : null,
    hasSuspension: action === 'suspend' || (moderationCase.hasSuspension && action !== 'unsuspend'),
    decisions: [...moderationCase.decisions, { action, moderatorId, decidedAt: now }],
    moderatorIds: [...new Set([...moderationCase.moderatorIds, moderatorId])],
  };
}
