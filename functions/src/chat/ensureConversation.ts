import { buildConversationId, type Conversation, type ConversationIdentity } from '@cortile/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

export type NewConversation = ConversationIdentity & Pick<Conversation, 'context' | 'visibleToIds'>;

/** Creates the conversation, or refreshes its context and adds `visibleToIds`. Returns its id. */
export async function ensureConversation(
  db: Firestore,
  conversation: NewConversation,
): Promise<string> {
  const reference = db.doc(`conversations/${buildConversationId(conversation)}`);
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      transaction.update(reference, {
        context: conversation.context,
        visibleToIds: FieldValue.arrayUnion(...conversation.visibleToIds),
      });
      return;
    }
    transaction.create(reference, {
      ...conversation,
      lastMessage: null,
      lastMessageAt: FieldValue.serverTimestamp(),
      meeting: null,
      lastReadAt: {},
      unread: Object.fromEntries(conversation.memberIds.map((memberId) => [memberId, 0])),
      unreadByIds: [],
    });
  });
  return reference.id;
}
