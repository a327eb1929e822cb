export { onConversationUnread } from './onConversationUnread';
export { sendUnreadReminders } from './sendUnreadReminders';
export { unsubscribeFromEmails } from './unsubscribe';
