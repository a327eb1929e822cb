import { getAppealStatus, getCaseExcerpt, toRecordOrNull } from '@cortile/domain';
import type { ModerationCase, NotificationKind, Report } from '@cortile/domain';
import { updateConversationSummary } from '../chat/conversationSummary';
import { defineWriteTrigger } from '../common/defineTrigger';
import type { Services } from '../common/services';
import { createNotification } from '../notifications/createNotification';
import { buildOutcomeNotificationId, getCaseReference } from './cases';

/** An inbox entry outlives the evidence, so it quotes no name, post, comment or message. */
function getSubject(moderationCase: ModerationCase): string {
  return ['listing', 'item'].includes(moderationCase.targetType)
    ? getCaseExcerpt(moderationCase)
    : '';
}

function getOwnerNotificationKind(
  before: ModerationCase | null,
  after: ModerationCase,
): NotificationKind | null {
  if (before?.hasSuspension && !after.hasSuspension) return 'suspensionLifted';
  const wasAppealPending = before && getAppealStatus(before, 'hiding') === 'pending';
  if (wasAppealPending && getAppealStatus(after, 'hiding') === 'rejected') return 'appealRejected';
  if ((before?.hiddenBy ?? null) === after.hiddenBy) return null;
  if (after.hiddenBy === 'reports') return 'contentUnderReview';
  return after.hiddenBy ? 'contentHidden' : 'contentRestored';
}

function refreshConversation({ db }: Services, conversationId: string | null) {
  return db.runTransaction(async (transaction) => {
    const conversation = await transaction.get(db.doc(`conversations/${conversationId}`));
    if (conversation.exists) await updateConversationSummary(transaction, conversation);
  });
}

export const onCaseWritten = defineWriteTrigger<ModerationCase>(
  'moderationCases/{caseId}',
  async (services, { before, after }) => {
    const kind = after && getOwnerNotificationKind(before, after);
    if (!after || !kind) return;
    // The Chats list quotes the last message.
    if (after.targetType === 'message') await refreshConversation(services, after.targetParentId);
    await createNotification(services, after.targetOwnerId, {
      id: [kind, after.id, after.decisions.length].join('_'),
      kind,
      actorId: null,
      targetType: 'case',
      targetId: after.id,
      subject: getSubject(after),
    });
  },
);

export const onReportResolved = defineWriteTrigger<Report>(
  'reports/{reportId}',
  async (services, { before, after }) => {
    if (before?.status !== 'open' || !after || after.status === 'open') return;
    const caseDocument = await getCaseReference(services.db, after.caseId).get();
    const moderationCase = toRecordOrNull<ModerationCase>(caseDocument);
    if (!moderationCase) return;
    await createNotification(services, after.reporterId, {
      id: buildOutcomeNotificationId(after),
      kind: after.status === 'actioned' ? 'reportActioned' : 'reportDismissed',
      actorId: null,
      targetType: 'report',
      targetId: after.caseId,
      subject: getSubject(moderationCase),
    });
  },
);
