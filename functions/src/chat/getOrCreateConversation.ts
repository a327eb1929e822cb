import { AppError, hasBlockWith } from '@cortile/domain';
import { defineCallable } from '../common/defineCallable';
import { fetchConversationTarget } from './conversationTarget';
import { ensureConversation } from './ensureConversation';

export const getOrCreateConversation = defineCallable(
  'getOrCreateConversation',
  async ({ db }, input, caller) => {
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
    const conversationId = await ensureConversation(db, {
      ...target,
      contextType: input.contextType,
      memberIds: [caller.id, recipientId],
      visibleToIds: [caller.id],
    });
    return { conversationId };
  },
);
