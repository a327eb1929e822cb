import type { Message, MessageContent, MessageEnvelope } from '@cortile/domain';
import { orderBy, query, serverTimestamp } from 'firebase/firestore';
import type { PageCursor } from '../../types/data';
import { toAppError } from '../../utils/toAppError';
import { getCollectionReference, getDocumentReference } from '../firebase/firestore';
import { runLimitedWrite } from '../firebase/limitedWrite';
import { fetchPage, fetchRecord, observeFirstPage } from '../firebase/queries';

/** More than fills a tablet, so that opening a thread does not also fetch an older page. */
const RECENT_MESSAGE_COUNT = 30;

function buildThreadQuery(conversationId: string) {
  const messages = getCollectionReference('conversations', conversationId, 'messages');
  return query(messages, orderBy('createdAt', 'desc'));
}

export function observeRecentMessages(conversationId: string) {
  return observeFirstPage<Message>(buildThreadQuery(conversationId), RECENT_MESSAGE_COUNT);
}

export function fetchOlderMessages(conversationId: string, cursor: PageCursor) {
  return fetchPage<Message>(buildThreadQuery(conversationId), cursor);
}

/** Idempotent, because `clientId` is the document id. */
export async function writeMessage(message: MessageEnvelope & MessageContent): Promise<void> {
  const { conversationId, clientId } = message;
  const reference = getDocumentReference('conversations', conversationId, 'messages', clientId);
  try {
    const writer = { limitName: 'messages', userId: message.senderId } as const;
    await runLimitedWrite(writer, (transaction) =>
      transaction.set(reference, { ...message, createdAt: serverTimestamp() }),
    );
  } catch (error) {
    // The rules refuse the repeat of a committed write exactly as they refuse a blocked sender.
    // The stored message is the other member's only when both have cancelled one meeting.
    const isRefused = ['not_allowed', 'rate_limited'].includes(toAppError(error).code);
    if (!isRefused || !(await fetchRecord<Message>(reference))) throw error;
  }
}
