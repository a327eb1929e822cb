import type { Message } from '@cortile/domain';
import { defineCreateTrigger } from '../common/defineTrigger';
import { updateConversationSummary } from './conversationSummary';

export const onMessageCreated = defineCreateTrigger<Message>(
  'conversations/{conversationId}/messages/{messageId}',
  ({ db }, message) =>
    db.runTransaction(async (transaction) => {
      const conversation = await transaction.get(db.doc(`conversations/${message.conversationId}`));
      if (conversation.exists) await updateConversationSummary(transaction, conversation);
    }),
);
