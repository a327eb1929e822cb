import { buildConversationId } from '@cortile/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { createConversation } from './builders/conversation';
import { drawKitchen } from './illustrations/rooms';
import { uploadIllustration } from './illustrations/uploadIllustration';

const LISTING = { contextType: 'listing', contextId: 'listing-0' } as const;

export async function seedChat(db: Firestore): Promise<void> {
  const conversationId = buildConversationId({ ...LISTING, memberIds: ['marco', 'giulia'] });
  const mediaUrl = await uploadIllustration(
    `conversations/giulia/${conversationId}/kitchen.jpg`,
    drawKitchen(1),
  );
  await createConversation(db, 'marco', LISTING, [
    ['marco', 'Hi! Is the room still free? I start at Sapienza next semester.'],
    ['giulia', 'It is! We are three, all students. Want to come and see it?'],
    ['giulia', { type: 'photo', mediaUrl, aspectRatio: 4 / 3 }],
    ['marco', 'Yes please. Would Friday afternoon work?'],
    ['giulia', 'Friday at 5 is perfect. Ring the bell marked Conti.'],
  ]);
  await createConversation(db, 'yasmin', LISTING, [
    ['yasmin', 'Ciao Giulia, il contratto è registrato? Mi serve per la borsa di studio.'],
  ]);
}
