import type { Message, MessageContent, MessageEnvelope } from '@cortile/domain';
import { limitToLast, orderBy, query, serverTimestamp } from 'firebase/firestore';
import { getCollectionReference, getDocumentReference, runWrite } from '../firebase/firestore';
import { observeRecords } from '../firebase/queries';

/** Emits the newest `maxCount` messages, oldest first. */
export function observeMessages(conversationId: string, maxCount: number) {
  const messages = getCollectionReference('conversations', conversationId, 'messages');
  return observeRecords<Message>(query(messages, orderBy('createdAt'), limitToLast(maxCount)));
}

/** `clientId` is the document id, so a retry finds the first attempt and writes nothing. */
export function sendMessage(message: MessageEnvelope & MessageContent): Promise<void> {
  const { conversationId, clientId } = message;
  const reference = getDocumentReference('conversations', conversationId, 'messages', clientId);
  return runWrite(async (transaction) => {
    if ((await transaction.get(reference)).exists()) return;
    transaction.set(reference, { ...message, createdAt: serverTimestamp() });
  });
}
