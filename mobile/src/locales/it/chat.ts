import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  message: 'Messaggio',
  types: { text: 'Messaggio', photo: 'Foto', video: 'Video', voice: 'Messaggio vocale' },
  send: 'Invia',
  noMessages: 'Ancora nessun messaggio',
  unreadCount: '{{count}} da leggere',
  gone: 'Questa chat non è disponibile',
  emptyTitle: 'Ancora nessuna chat',
  emptyMessage:
    'Hai trovato un alloggio che ti piace? Scrivi a chi affitta e la chat comparirà qui.',
  browseHousing: 'Guarda gli alloggi',
};
