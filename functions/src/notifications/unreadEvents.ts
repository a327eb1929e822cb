import {
  getOtherMemberId,
  hasBlockWith,
  NOTIFICATION_CATEGORY_BY_KIND,
  PAGE_SIZE,
  toRecord,
  toRecordOrNull,
} from '@cortile/domain';
import type { Conversation, InboxNotification, Message, Profile, User } from '@cortile/domain';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { acceptsMail } from './sendUserMail';

const OFFER_KINDS = Object.entries(NOTIFICATION_CATEGORY_BY_KIND)
  .filter(([, category]) => category === 'offers')
  .map(([kind]) => kind);

/** `label` is a sender's name or an item's title, and never the text of a message. */
export type UnreadEvent = { category: 'messages' | 'offers'; label: string; unreadAt: number };

type UnreadQuery = { db: Firestore; transaction: Transaction; user: User; createdAfter: number };

async function fetchConversationEvent(
  { db, transaction, user, createdAfter }: UnreadQuery,
  conversation: Conversation,
): Promise<UnreadEvent | null> {
  const senderId = getOtherMemberId(conversation, user.id);
  if (hasBlockWith(user, senderId)) return null;
  // `lastReadAt` was rounded down to milliseconds, which puts it before the last read message.
  const readAt = (conversation.lastReadAt[user.id] ?? 0) + 1;
  // The oldest unread message counts, or a sender who keeps writing would postpone the e-mail.
  const oldestUnreadQuery = db
    .collection(`conversations/${conversation.id}/messages`)
    .where('senderId', '==', senderId)
    .where('createdAt', '>', Timestamp.fromMillis(Math.max(readAt, createdAfter)))
    .limit(1);
  const [message] = (await transaction.get(oldestUnreadQuery)).docs.map(toRecord<Message>);
  const sender = toRecordOrNull<Profile>(await transaction.get(db.doc(`profiles/${senderId}`)));
  if (!message || !sender) return null;
  return { category: 'messages', label: sender.displayName, unreadAt: message.createdAt };
}

async function fetchMessageEvents(query: UnreadQuery): Promise<UnreadEvent[]> {
  const { db, transaction, user, createdAfter } = query;
  if (!acceptsMail(user, 'messages')) return [];
  const { docs } = await transaction.get(
    db
      .collection('conversations')
      .where('unreadByIds', 'array-contains', user.id)
      .where('lastMessageAt', '>', Timestamp.fromMillis(createdAfter))
      .orderBy('lastMessageAt', 'desc')
      .limit(PAGE_SIZE),
  );
  const events = await Promise.all(
    docs.map((snapshot) => fetchConversationEvent(query, toRecord<Conversation>(snapshot))),
  );
  return events.filter((event) => event !== null);
}

async function fetchOfferEvents(query: UnreadQuery): Promise<UnreadEvent[]> {
  const { db, transaction, user, createdAfter } = query;
  if (!acceptsMail(user, 'offers')) return [];
  const { docs } = await transaction.get(
    db
      .collection(`users/${user.id}/notifications`)
      .where('isRead', '==', false)
      .where('kind', 'in', OFFER_KINDS)
      .where('createdAt', '>', Timestamp.fromMillis(createdAfter))
      .limit(PAGE_SIZE),
  );
  return docs
    .map(toRecord<InboxNotification>)
    .filter(({ actorId }) => !hasBlockWith(user, actorId ?? ''))
    .map(({ subject, createdAt }) => ({ category: 'offers', label: subject, unreadAt: createdAt }));
}

/** The unread messages and offers that the user accepts mail about, without blocked senders. */
export async function fetchUnreadEvents(query: UnreadQuery): Promise<UnreadEvent[]> {
  return (await Promise.all([fetchMessageEvents(query), fetchOfferEvents(query)])).flat();
}
