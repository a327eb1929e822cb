import { getOtherMemberId, toRecordOrNull, type Conversation, type User } from '@cortile/domain';
import { defineWriteTrigger } from '../common/defineTrigger';
import { scheduleReminder } from './reminderSchedule';

export const onConversationUnread = defineWriteTrigger<Conversation>(
  'conversations/{conversationId}',
  async ({ db }, { before, after }) => {
    if (!after?.lastMessage || after.lastMessage.id === before?.lastMessage?.id) return;
    const recipientId = getOtherMemberId(after, after.lastMessage.senderId);
    if (!after.unreadByIds.includes(recipientId)) return;
    await db.runTransaction(async (transaction) => {
      const recipient = toRecordOrNull<User>(await transaction.get(db.doc(`users/${recipientId}`)));
      if (!recipient) return;
      await scheduleReminder(db, transaction, recipient, {
        category: 'messages',
        unreadAt: after.lastMessageAt,
      });
    });
  },
);
