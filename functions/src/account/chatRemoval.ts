import { getOtherMemberId, isOwnPublicPhoto, toRecord, toRecordOrNull } from '@cortile/domain';
import type { Conversation, Message, MessageType } from '@cortile/domain';
import type { QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import { getReadTimes, updateConversationSummary } from '../chat/conversationSummary';
import { deleteWithSubcollections } from '../common/paging';
import type { Services } from '../common/services';

/** An allowlist, so that the content of a new message type is removed by default. */
const RETAINED_MESSAGE_TYPES: readonly MessageType[] = ['text', 'preset'];
const REMOVED_MESSAGE_TYPE = 'removed';

export function anonymizeMessages({ db }: Services, documents: QueryDocumentSnapshot[]) {
  const batch = db.batch();
  for (const document of documents) {
    const { clientId, conversationId, senderId, type } = toRecord<Message>(document);
    if ([...RETAINED_MESSAGE_TYPES, REMOVED_MESSAGE_TYPE].includes(type)) continue;
    batch.set(document.ref, {
      clientId,
      conversationId,
      senderId,
      type: REMOVED_MESSAGE_TYPE,
      createdAt: document.get('createdAt') as Timestamp,
    });
  }
  return batch.commit();
}

async function anonymizeConversation(
  { db }: Services,
  document: QueryDocumentSnapshot,
  userId: string,
): Promise<void> {
  const [otherMember, messages] = await Promise.all([
    db.doc(`users/${getOtherMemberId(toRecord<Conversation>(document), userId)}`).get(),
    document.ref.collection('messages').limit(1).get(),
  ]);
  if (messages.empty || otherMember.get('status') === 'deleted') {
    return deleteWithSubcollections(db, [document]);
  }
  await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(document.ref);
    const conversation = toRecordOrNull<Conversation>(snapshot);
    if (!conversation) return;
    const readTimes = getReadTimes(snapshot);
    delete readTimes[userId];
    await updateConversationSummary(transaction, snapshot, readTimes);
    // The listing or item may be long gone, but its photo's key still names the owner.
    if (isOwnPublicPhoto(conversation.context?.photo ?? '', userId)) {
      transaction.update(document.ref, { context: null });
    }
  });
}

export function anonymizeConversations(
  services: Services,
  documents: QueryDocumentSnapshot[],
  userId: string,
) {
  return Promise.all(
    documents.map((document) => anonymizeConversation(services, document, userId)),
  );
}
