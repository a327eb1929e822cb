export const chat = {
  message: 'Message',
  types: { text: 'Message', photo: 'Photo', video: 'Video', voice: 'Voice note' },
  send: 'Send',
  noMessages: 'No messages yet',
  unreadCount: '{{count}} unread',
  gone: 'This chat isn’t available',
  emptyTitle: 'No chats yet',
  emptyMessage: 'Found a place you like? Message the poster and the chat will show here.',
  browseHousing: 'Browse places',
};
