import type { Listing } from '../housing';
import type { MarketItem } from '../market';
import type { Meeting } from './meeting';
import type { MessagePreview } from './message';

/** Counting stops here, which bounds the cost of a count; the app shows "99+". */
export const MAX_UNREAD_COUNT = 100;

export type ConversationContextType = 'none' | 'listing' | 'item';

export const CONTEXT_COLLECTIONS = { listing: 'housingListings', item: 'marketItems' } as const;

/** A copy of the listing or item, so that the chat header outlives it. */
export type ConversationContext = { title: string; photo: string | null; priceCents: number };

export type Conversation = {
  id: string;
  memberIds: [string, string];
  /** The members whose Chats list shows it: only its creator until the first message. */
  visibleToIds: string[];
  contextType: ConversationContextType;
  contextId: string | null;
  context: ConversationContext | null;
  lastMessage: MessagePreview | null;
  lastMessageAt: number;
  /** The newest proposal, while it is accepted and not cancelled. */
  meeting: Meeting | null;
  lastReadAt: Record<string, number>;
  unread: Record<string, number>;
  /** The members whose `unread` is above 0, for the tab badge's query. */
  unreadByIds: string[];
};

export type ConversationIdentity = Pick<Conversation, 'memberIds' | 'contextType' | 'contextId'>;

/** One conversation exists per pair and context, whoever starts it. */
export function buildConversationId(identity: ConversationIdentity): string {
  const { memberIds, contextType, contextId } = identity;
  return [...[...memberIds].sort(), contextType, ...(contextId ? [contextId] : [])].join('_');
}

export function buildConversationContext(record: Listing | MarketItem): ConversationContext {
  const priceCents = 'priceMonthly' in record ? record.priceMonthly * 100 : record.price;
  return { title: record.title, photo: record.photos[0] ?? null, priceCents };
}

export function getOtherMemberId(
  { memberIds }: Pick<Conversation, 'memberIds'>,
  userId: string,
): string {
  return memberIds[0] === userId ? memberIds[1] : memberIds[0];
}
