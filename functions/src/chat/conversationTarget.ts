import {
  AppError,
  buildConversationContext,
  CONTEXT_COLLECTIONS,
  toRecordOrNull,
} from '@cortile/domain';
import type { CallableInput, ConversationContext, Listing, MarketItem } from '@cortile/domain';
import type { Firestore } from 'firebase-admin/firestore';

type ConversationTarget = {
  recipientId: string;
  contextId: string | null;
  context: ConversationContext | null;
};

/** The recipient and the snapshot come from the stored record, never from the caller. */
export async function fetchConversationTarget(
  db: Firestore,
  input: CallableInput<'getOrCreateConversation'>,
): Promise<ConversationTarget> {
  if (input.contextType === 'none') {
    return { recipientId: input.recipientId, contextId: null, context: null };
  }
  const path = `${CONTEXT_COLLECTIONS[input.contextType]}/${input.contextId}`;
  const record = toRecordOrNull<Listing | MarketItem>(await db.doc(path).get());
  if (!record || record.status === 'hidden' || record.status === 'deleted') {
    throw new AppError('not_found', `Record ${path} is not public.`);
  }
  return {
    recipientId: record.ownerId,
    contextId: record.id,
    context: buildConversationContext(record),
  };
}
