import { getMediaKey, type Message } from '@cortile/domain';
import { defineCreateTrigger } from '../common/defineTrigger';
import { markUploadsUsed } from '../media/uploads';
import { updateConversationSummary } from './conversationSummary';

export const onMessageCreated = defineCreateTrigger<Message>(
  'conversations/{conversationId}/messages/{messageId}',
  async (services, message) => {
    const { db } = services;
    if ('mediaUrl' in message) await markUploadsUsed(services, [getMediaKey(message.mediaUrl)]);
    await db.runTransaction(async (transaction) => {
      const conversation = await transaction.get(db.doc(`conversations/${message.conversationId}`));
      if (conversation.exists) await updateConversationSummary(transaction, conversation);
    });
  },
);
