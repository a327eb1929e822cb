import { toRecordOrNull, type Conversation, type User } from '@cortile/domain';
import { defineWriteTrigger } from '../common/defineTrigger';
import { scheduleReminder } from './reminderSchedule';

export const onConversationUnread = defineWriteTrigger<Conversation>(
  'conversations/{conversationId}',
  async ({ db }, { before, after }) => {
    if (!after?.lastMessage || after.lastMessage.id === before?.lastMessage?.id) return;
    // One summary update can cover messages from both members.
    for (const memberId of after.unreadByIds) {
      await db.runTransaction(async (transaction) => {
        const member = toRecordOrNull<User>(await transaction.get(db.doc(`users/${memberId}`)));
        if (!member) return;
        await scheduleReminder(db, transaction, member, {
          category: 'messages',
          unreadAt: after.lastMessageAt,
        });
      });
    }
  },
);
