export const chat = {
  message: 'Message',
  send: 'Send',
  noMessages: 'No messages yet',
  unreadCount: '{{count}} unread',
  gone: 'This chat isn’t available',
  emptyTitle: 'No chats yet',
  emptyMessage: 'Found a place you like? Message the poster and the chat will show here.',
  browseHousing: 'Browse places',
};
