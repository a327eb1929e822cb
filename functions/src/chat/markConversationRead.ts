import { AppError, toRecordOrNull, type Conversation } from '@cortile/domain';
import type { Timestamp } from 'firebase-admin/firestore';
import { defineCallable } from '../common/defineCallable';
import { getReadTimes, updateConversationSummary } from './conversationSummary';

export const markConversationRead = defineCallable(
  'markConversationRead',
  ({ db }, { conversationId, messageId }, caller) =>
    db.runTransaction(async (transaction) => {
      const conversation = await transaction.get(db.doc(`conversations/${conversationId}`));
      if (!toRecordOrNull<Conversation>(conversation)?.memberIds.includes(caller.id)) {
        throw new AppError('not_allowed', `The caller is not a member of ${conversationId}.`);
      }
      const message = await transaction.get(conversation.ref.collection('messages').doc(messageId));
      if (!message.exists) throw new AppError('not_found', `Unknown messageId ${messageId}.`);

      const readTimes = getReadTimes(conversation);
      const previousReadAt = readTimes[caller.id];
      const readAt = message.get('createdAt') as Timestamp;
      if (previousReadAt && previousReadAt >= readAt) return;
      await updateConversationSummary(transaction, conversation, {
        ...readTimes,
        [caller.id]: readAt,
      });
    }),
);
