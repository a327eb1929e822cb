import { getMediaKey, MAX_UNSENT_COUNT, type Message } from '@cortile/domain';
import { defineCreateTrigger } from '../common/defineTrigger';
import { countDirectWrite } from '../common/writeLimit';
import { markUploadsUsed } from '../media/uploads';
import { updateConversationSummary } from './conversationSummary';

export const onMessageCreated = defineCreateTrigger<Message>(
  'conversations/{conversationId}/messages/{messageId}',
  async (services, message, reference) => {
    const { db } = services;
    const write = { userId: message.senderId, reference, createdAt: message.createdAt };
    // One outbox flush can cross the limit before the rules close, and its sender saw it as sent.
    if ((await countDirectWrite(services, 'messages', write)) > MAX_UNSENT_COUNT)
      await reference.delete();
    else if ('mediaUrl' in message)
      await markUploadsUsed(services, [getMediaKey(message.mediaUrl)]);
    await db.runTransaction(async (transaction) => {
      const conversation = await transaction.get(db.doc(`conversations/${message.conversationId}`));
      if (conversation.exists) await updateConversationSummary(transaction, conversation);
    });
  },
);
