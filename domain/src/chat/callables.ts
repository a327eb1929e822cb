import * as v from 'valibot';
import { defineContract, idSchema } from '../common';

export const chatCallables = {
  getOrCreateConversation: defineContract<{ conversationId: string }>()(
    v.variant('contextType', [
      v.strictObject({ contextType: v.literal('none'), recipientId: idSchema }),
      v.strictObject({ contextType: v.picklist(['listing', 'item']), contextId: idSchema }),
    ]),
  ),
  /** `messageId` is the newest message on screen: one that arrives later stays unread. */
  markConversationRead: defineContract()(
    v.strictObject({ conversationId: idSchema, messageId: idSchema }),
  ),
};
