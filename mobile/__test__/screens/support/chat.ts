import { backend, launchApp } from './app';
import { findLabelledElement } from './user';

/** Returns the id of a conversation that Anna started about Bruno's room. */
export async function createThread(messages = []) {
  await backend.createListing('room', 'bruno');
  return backend.createConversation(
    'anna',
    { contextType: 'listing', contextId: 'room' },
    messages,
  );
}

export async function openThread(messages) {
  const conversationId = await createThread(messages);
  await launchApp('anna', `/chats/${conversationId}`);
  await findLabelledElement('Message');
  return { conversationId, messagesPath: `conversations/${conversationId}/messages` };
}
