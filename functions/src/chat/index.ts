export { getOrCreateConversation } from './getOrCreateConversation';
export { markConversationRead } from './markConversationRead';
export { onMessageCreated } from './onMessageCreated';
