import { AppError, applyDecision, getAppealStatus, listCaseActions } from '@cortile/domain';
import type { CaseAction, ModerationCase, User } from '@cortile/domain';
import { defineModeratorCallable } from '../common/defineCallable';
import { writeUser } from '../profile/writeUser';
import { buildOpenReportQuery, getCaseReference, requireCase } from './cases';
import { getEmailBanReference, writeEmailBan } from './emailBans';
import { readCaseSubjects, writeCaseAndTarget } from './hiding';

function assertActionAllowed(
  moderationCase: ModerationCase,
  action: CaseAction,
  moderatorId: string,
) {
  if (moderationCase.targetOwnerId === moderatorId) {
    throw new AppError('not_allowed', 'The caller is the targetOwnerId of the case.');
  }
  if (!listCaseActions(moderationCase).includes(action)) {
    throw new AppError('conflict', `Action ${action} does not apply to case ${moderationCase.id}.`);
  }
}

/** A suspension belongs to one case, so no other case can replace or lift it. */
function applySuspension(owner: User, decidedCase: ModerationCase, action: CaseAction): User {
  const { id: caseId, reason, hasSuspension } = decidedCase;
  const { suspension, ...fields } = owner;
  if (action === 'suspend' && owner.status === 'suspended') {
    throw new AppError('conflict', `User ${owner.id} is suspended by another case.`, {
      reason: 'moderation.errors.alreadySuspended',
    });
  }
  if (action === 'unsuspend') return { ...fields, status: 'active' };
  if (!hasSuspension) return owner;
  const appealStatus = getAppealStatus(decidedCase, 'suspension');
  return {
    ...fields,
    status: 'suspended',
    suspension: { caseId, reason, ...suspension, appealStatus },
  };
}

/** `onUserRestricted` and the notification triggers carry out what follows from the decision. */
export const decideCase = defineModeratorCallable(
  'decideCase',
  (services, { caseId, action, reason }, caller) =>
    services.db.runTransaction(async (transaction) => {
      const { clock, db } = services;
      const stored = requireCase(await transaction.get(getCaseReference(db, caseId)));
      assertActionAllowed(stored, action, caller.id);
      const openReports = await transaction.get(buildOpenReportQuery(db, caseId));
      const subjects = await readCaseSubjects(db, transaction, stored);

      const decidedCase = applyDecision(stored, {
        action,
        reason,
        moderatorId: caller.id,
        now: clock.now(),
      });
      const owner = subjects.owner && applySuspension(subjects.owner, decidedCase, action);
      if (owner && owner !== subjects.owner) writeUser(db, transaction, owner);
      if (!owner && stored.ownerEmailHmac) {
        if (action === 'suspend') writeEmailBan(services, transaction, stored.ownerEmailHmac);
        if (action === 'unsuspend')
          transaction.delete(getEmailBanReference(db, stored.ownerEmailHmac));
      }
      writeCaseAndTarget(db, transaction, decidedCase, { ...subjects, owner });
      const status = decidedCase.hiddenBy ? 'actioned' : 'dismissed';
      for (const { ref } of openReports.docs) transaction.update(ref, { status });
    }),
);
