import { buildContentPreview, getOtherMemberId, MAX_UNREAD_COUNT, toRecord } from '@cortile/domain';
import type { Conversation, Message, MessagePreview } from '@cortile/domain';
import { Timestamp, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import { fetchAgreedMeeting } from './agreedMeeting';

/** Timestamps, because milliseconds would drop the microseconds that order two messages. */
type ReadTimes = Record<string, Timestamp>;

export function getReadTimes(conversationSnapshot: DocumentSnapshot): ReadTimes {
  return conversationSnapshot.get('lastReadAt') as ReadTimes;
}

function buildPreview(message: Message): MessagePreview {
  return { id: message.id, senderId: message.senderId, ...buildContentPreview(message) };
}

/**
 * Recomputes the last message, meeting and unread counts from the messages and `lastReadAt`.
 * Nothing is incremented, so a repeated or late event gives the same result.
 */
export async function updateConversationSummary(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  lastReadAt: ReadTimes = getReadTimes(snapshot),
): Promise<void> {
  const conversation = toRecord<Conversation>(snapshot);
  const messages = snapshot.ref.collection('messages');

  const countUnread = async (memberId: string) => {
    const query = messages
      .where('senderId', '==', getOtherMemberId(conversation, memberId))
      .where('createdAt', '>', lastReadAt[memberId] ?? Timestamp.fromMillis(0))
      .limit(MAX_UNREAD_COUNT);
    return [memberId, (await transaction.get(query.count())).data().count] as const;
  };
  const [latestPage, unreadCounts, meeting] = await Promise.all([
    transaction.get(messages.orderBy('createdAt', 'desc').limit(1)),
    Promise.all(conversation.memberIds.map(countUnread)),
    fetchAgreedMeeting(transaction, messages),
  ]);
  const [latest] = latestPage.docs;
  if (!latest) return;

  transaction.update(snapshot.ref, {
    visibleToIds: conversation.memberIds,
    lastMessage: buildPreview(toRecord<Message>(latest)),
    lastMessageAt: latest.get('createdAt') as Timestamp,
    meeting,
    lastReadAt,
    unread: Object.fromEntries(unreadCounts),
    unreadByIds: unreadCounts.filter(([, count]) => count > 0).map(([memberId]) => memberId),
  });
}
