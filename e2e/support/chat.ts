import { createConversation } from '../../dev/seed/builders/conversation';
import { db, expect } from './fixtures';
import { chooseFiles } from './media';
import { getButton, getField, openTab } from './page';

/** Starts a conversation without a listing or item. `messages` holds `[senderId, text]` pairs. */
export function createThread(creator, recipient, messages = []) {
  return createConversation(
    db,
    creator.id,
    { contextType: 'none', recipientId: recipient.id },
    messages,
  );
}

export async function openThread(page, otherMemberName) {
  await openTab(page, 'Chats');
  await page.getByRole('link', { name: otherMemberName }).click();
  await expect(getButton(page, 'Back')).toBeVisible();
}

export async function sendText(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

export async function attachFiles(page, actionName, files) {
  await getButton(page, 'Add a photo or video').click();
  await chooseFiles(page, files, actionName);
}

export function getMessage(page, text) {
  return page.getByRole('article').filter({ hasText: text });
}

/** The first line of each rendered message, from the top. Recycling shuffles the DOM order. */
export function listMessageTexts(page) {
  return page
    .getByRole('article')
    .evaluateAll((messages) =>
      messages
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((message) => message.innerText.split('\n')[0]),
    );
}

export async function fetchMessages(conversationId) {
  const messages = db.collection(`conversations/${conversationId}/messages`);
  return (await messages.orderBy('createdAt').get()).docs.map((message) => message.data());
}
