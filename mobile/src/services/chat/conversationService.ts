import { CONTEXT_COLLECTIONS } from '@cortile/domain';
import type { CallableRequest, Conversation, Listing, MarketItem, Profile } from '@cortile/domain';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { callFunction } from '../firebase/callFunction';
import { getCollectionReference, getDocumentReference } from '../firebase/firestore';
import { observeRecord, observeRecords } from '../firebase/queries';

/** The tab badge shows "9+" from here on. */
const MAX_UNREAD_CONVERSATIONS = 10;
/** Each has a reminder, and Android holds at most 50 scheduled notifications. */
const MAX_UPCOMING_MEETINGS = 20;

export function observeConversations(userId: string, maxCount: number) {
  return observeRecords<Conversation>(
    query(
      getCollectionReference('conversations'),
      where('visibleToIds', 'array-contains', userId),
      orderBy('lastMessageAt', 'desc'),
      limit(maxCount),
    ),
  );
}

export function observeUnreadConversations(userId: string) {
  return observeRecords<Conversation>(
    query(
      getCollectionReference('conversations'),
      where('unreadByIds', 'array-contains', userId),
      orderBy('lastMessageAt', 'desc'),
      limit(MAX_UNREAD_CONVERSATIONS),
    ),
  );
}

/** The conversations whose agreed meeting has not started, soonest first. */
export function observeUpcomingMeetings(userId: string) {
  return observeRecords<Conversation>(
    query(
      getCollectionReference('conversations'),
      where('visibleToIds', 'array-contains', userId),
      where('meeting.startsAt', '>', Date.now()),
      orderBy('meeting.startsAt'),
      limit(MAX_UPCOMING_MEETINGS),
    ),
  );
}

export function observeMemberProfile(memberId: string) {
  return observeRecord<Profile>(getDocumentReference('profiles', memberId));
}

export function observeConversation(conversationId: string) {
  return observeRecord<Conversation>(getDocumentReference('conversations', conversationId));
}

/** Null for a conversation that is not about a listing or an item. */
export function observeContextRecord({ contextType, contextId }: Conversation) {
  if (contextType === 'none' || contextId === null) return null;
  const collectionName = CONTEXT_COLLECTIONS[contextType];
  return observeRecord<Listing | MarketItem>(getDocumentReference(collectionName, contextId));
}

export async function getOrCreateConversation(target: CallableRequest<'getOrCreateConversation'>) {
  return (await callFunction('getOrCreateConversation', target)).conversationId;
}

export async function markConversationRead(conversationId: string, messageId: string) {
  await callFunction('markConversationRead', { conversationId, messageId });
}
