import type { Firestore } from 'firebase-admin/firestore';
import { createConversation } from './builders/conversation';

export async function seedChat(db: Firestore): Promise<void> {
  await createConversation(db, 'marco', { contextType: 'listing', contextId: 'listing-0' }, [
    ['marco', 'Hi! Is the room still free? I start at Sapienza next semester.'],
    ['giulia', 'It is! We are three, all students. Want to come and see it?'],
    ['marco', 'Yes please. Would Friday afternoon work?'],
    ['giulia', 'Friday at 5 is perfect. Ring the bell marked Conti.'],
  ]);
  await createConversation(db, 'yasmin', { contextType: 'listing', contextId: 'listing-0' }, [
    ['yasmin', 'Ciao Giulia, il contratto è registrato? Mi serve per la borsa di studio.'],
  ]);
}
