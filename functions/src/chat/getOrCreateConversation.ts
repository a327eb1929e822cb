import { AppError, buildConversationId, hasBlockWith } from '@cortile/domain';
import { defineCallable } from '../common/defineCallable';
import { consumeRateLimit } from '../common/rateLimit';
import { fetchConversationTarget } from './conversationTarget';
import { ensureConversation, type NewConversation } from './ensureConversation';

export const getOrCreateConversation = defineCallable(
  'getOrCreateConversation',
  async (services, input, caller) => {
    const { db } = services;
    const { recipientId, ...target } = await fetchConversationTarget(db, input);
    if (recipientId === caller.id) {
      throw new AppError('invalid_input', 'The recipient is the caller.');
    }
    if (hasBlockWith(caller, recipientId)) {
      throw new AppError('blocked', 'A block exists between the caller and the recipient.');
    }
    if ((await db.doc(`users/${recipientId}`).get()).get('status') !== 'active') {
      throw new AppError('not_found', `Recipient ${recipientId} is not active.`);
    }
    const conversation: NewConversation = {
      ...target,
      contextType: input.contextType,
      memberIds: [caller.id, recipientId],
      visibleToIds: [caller.id],
    };
    if (!(await db.doc(`conversations/${buildConversationId(conversation)}`).get()).exists) {
      await consumeRateLimit(services, 'conversations', caller.id);
    }
    return { conversationId: await ensureConversation(db, conversation) };
  },
);
