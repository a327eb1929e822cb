import { buildResponse, buildResponseId, MINUTE_MS, toMeeting } from '@cortile/domain';
import type { CallableInput, MeetingDecision, MeetingTerms, MessageContent } from '@cortile/domain';
import { fetchConversationTarget } from '@cortile/functions/src/chat/conversationTarget';
import { ensureConversation } from '@cortile/functions/src/chat/ensureConversation';
import type { Firestore } from 'firebase-admin/firestore';

/** A string as `content` makes a text message. */
export function buildMessageDocument(
  conversationId: string,
  clientId: string,
  senderId: string,
  content: string | MessageContent,
  createdAt = Date.now(),
) {
  const fields = typeof content === 'string' ? { type: 'text', text: content } : content;
  return { clientId, conversationId, senderId, ...fields, createdAt: new Date(createdAt) };
}

/** Starts a conversation as `creatorId` would, with one message a minute up to now. */
export async function createConversation(
  db: Firestore,
  creatorId: string,
  input: CallableInput<'getOrCreateConversation'>,
  messages: readonly (readonly [senderId: string, content: string | MessageContent])[] = [],
): Promise<string> {
  const { recipientId, ...target } = await fetchConversationTarget(db, input);
  const conversationId = await ensureConversation(db, {
    ...target,
    contextType: input.contextType,
    memberIds: [creatorId, recipientId],
    visibleToIds: [creatorId],
  });
  const batch = db.batch();
  for (const [index, [senderId, content]] of messages.entries()) {
    const clientId = `message-${index}`;
    const createdAt = Date.now() - (messages.length - index) * MINUTE_MS;
    batch.set(
      db.doc(`conversations/${conversationId}/messages/${clientId}`),
      buildMessageDocument(conversationId, clientId, senderId, content, createdAt),
    );
  }
  await batch.commit();
  return conversationId;
}

export async function createResponse(
  db: Firestore,
  conversationId: string,
  proposalId: string,
  senderId: string,
  decision: MeetingDecision,
): Promise<void> {
  const messages = db.collection(`conversations/${conversationId}/messages`);
  const terms = (await messages.doc(proposalId).get()).data() as MeetingTerms;
  const response = buildResponse(toMeeting(proposalId, terms), decision);
  const id = buildResponseId(response);
  await messages.doc(id).set(buildMessageDocument(conversationId, id, senderId, response));
}
