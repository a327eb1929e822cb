import { buildConversationId } from '@cortile/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { createAccount } from './accounts';
import { createConversation, createResponse } from './builders/conversation';
import { buildProposal } from './builders/proposal';
import { drawKitchen } from './illustrations/rooms';
import { uploadIllustration } from './illustrations/uploadIllustration';

const LISTING = { contextType: 'listing', contextId: 'listing-0' } as const;

async function seedScamConversation(db: Firestore): Promise<void> {
  const { id } = await createAccount(db, {
    id: 'helen',
    displayName: 'Helen B.',
    universityId: null,
  });
  await createConversation(db, id, { contextType: 'none', recipientId: 'marco' }, [
    [id, 'Hello! Are you looking for a room? I have a studio by Piazza Bologna for €350.'],
    ['marco', 'Hi! Could I see it on Friday?'],
    [id, 'I live abroad. Send the deposit by Western Union and I will ship the keys.'],
  ]);
}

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
    ['marco', 'Yes please. Any afternoon works for me.'],
    ['giulia', buildProposal()],
  ]);
  await createConversation(db, 'yasmin', LISTING, [
    ['yasmin', 'Ciao Giulia, il contratto è registrato? Mi serve per la borsa di studio.'],
    ['yasmin', { type: 'preset', presetId: 'bills' }],
  ]);
  const agreedConversationId = await createConversation(db, 'arjun', LISTING, [
    ['arjun', { type: 'preset', presetId: 'availability' }],
    ['giulia', { type: 'preset', presetId: 'available' }],
    ['arjun', buildProposal({ kind: 'videoTour', place: 'WhatsApp video call' })],
  ]);
  await createResponse(db, agreedConversationId, 'message-2', 'giulia', 'accepted');
  await seedScamConversation(db);
}
