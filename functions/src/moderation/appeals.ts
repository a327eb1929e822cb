import {
  AppError,
  getAppealStatus,
  getCaseExcerpt,
  reopenCase,
  toRecordOrNull,
} from '@cortile/domain';
import type { Appeal, ModerationCase } from '@cortile/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { defineAccountCallable, defineCallable } from '../common/defineCallable';
import { getCaseReference, writeCase } from './cases';

/** One error for every refusal, so that an owner cannot learn of reports that hid nothing. */
function requireOwnCase(document: DocumentSnapshot, callerId: string): ModerationCase {
  const stored = toRecordOrNull<ModerationCase>(document);
  if (stored?.targetOwnerId !== callerId || !stored.wasHidden) {
    throw new AppError('not_found', `The caller has no case ${document.id}.`);
  }
  return stored;
}

export const getOwnCase = defineCallable('getOwnCase', async ({ db }, { caseId }, caller) => {
  const stored = requireOwnCase(await getCaseReference(db, caseId).get(), caller.id);
  return {
    targetType: stored.targetType,
    reason: stored.reason,
    hiddenBy: stored.hiddenBy,
    excerpt: getCaseExcerpt(stored),
    appealStatus: getAppealStatus(stored, 'hiding'),
  };
});

export const submitAppeal = defineAccountCallable(
  'submitAppeal',
  ['active', 'suspended'],
  ({ clock, db }, { caseId, text }, caller) =>
    db.runTransaction(async (transaction) => {
      const stored = requireOwnCase(await transaction.get(getCaseReference(db, caseId)), caller.id);
      const subject = caller.user?.status === 'suspended' ? 'suspension' : 'hiding';
      const earlierAppeal = stored.appeals.find((appeal) => appeal.subject === subject);
      // A retry after a lost response succeeds.
      if (earlierAppeal?.status === 'pending' && earlierAppeal.text === text) return;
      if (earlierAppeal) {
        throw new AppError('conflict', `Case ${caseId} has an appeal of subject ${subject}.`, {
          reason: 'moderation.errors.alreadyAppealed',
        });
      }
      if (!(subject === 'suspension' ? stored.hasSuspension : stored.hiddenBy)) {
        throw new AppError('conflict', `Case ${caseId} has no ${subject} to appeal.`);
      }
      if (subject === 'suspension') {
        const user = await transaction.get(db.doc(`users/${caller.id}`));
        // The account can become a tombstone after the caller was authorized.
        if (user.get('suspension'))
          transaction.update(user.ref, { 'suspension.appealStatus': 'pending' });
      }
      const appeals: Appeal[] = [...stored.appeals, { subject, text, status: 'pending' }];
      writeCase(db, transaction, reopenCase({ ...stored, appeals }, clock.now()));
    }),
);
