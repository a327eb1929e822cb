import { createThread, fetchMessages, getMessage, openThread, sendText } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { getText } from '../support/page';

const TEXT = 'Is the room still free?';

test('a message sent offline shows as sending, then is sent exactly once', async ({
  openStudent,
}) => {
  const anna = await openStudent('Anna');
  const bruno = await openStudent('Bruno');
  const conversationId = await createThread(anna, bruno);
  await openThread(anna.page, 'Bruno');

  await anna.page.context().setOffline(true);
  await expect(getText(anna.page, 'Offline')).toBeVisible();
  await sendText(anna.page, TEXT);
  await expect(getMessage(anna.page, TEXT)).toContainText('Sending…');
  expect(await fetchMessages(conversationId)).toEqual([]);

  await anna.page.context().setOffline(false);
  await expect(getMessage(anna.page, TEXT)).toContainText('Sent');
  await openThread(bruno.page, /Anna.*1 unread/);
  await expect(getMessage(bruno.page, TEXT)).toHaveCount(1);
  await expect(getMessage(anna.page, TEXT)).toContainText('Seen');
  expect(await fetchMessages(conversationId)).toMatchObject([{ text: TEXT }]);
});
