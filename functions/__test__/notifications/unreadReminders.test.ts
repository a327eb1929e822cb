import { MINUTE_MS } from '@cortile/domain';
import { Query } from 'firebase-admin/firestore';
import { buildMessageDocument, createConversation } from '../../../dev/seed/builders/conversation';
import { buildNotification } from '../../../dev/seed/builders/notification';
import { createNotification } from '../../src/notifications/createNotification';
import { setUpFunctions } from '../support/functionsHarness';

const backend = setUpFunctions();
const { callFunction, clock, createUser, db, functions, mailer, mails, services } = backend;

const MESSAGE_TEXT = 'My IBAN is private';
const MINUTES_PER_DAY = 24 * 60;

beforeEach(async () => {
  // A frozen clock keeps the boundaries exact on a slow machine.
  const startTime = Date.now();
  clock.now = () => startTime + clock.offsetMs;
  await Promise.all(['anna', 'bruno', 'carla'].map((id) => createUser(id)));
});

async function sendMessageAt(minute, senderId = 'bruno', recipientId = 'anna') {
  clock.offsetMs = minute * MINUTE_MS;
  const conversationId = await createConversation(db, senderId, {
    contextType: 'none',
    recipientId,
  });
  const messageId = `message-${minute}`;
  const path = `conversations/${conversationId}/messages/${messageId}`;
  await db
    .doc(path)
    .set(buildMessageDocument(conversationId, messageId, senderId, MESSAGE_TEXT, clock.now()));
  const event = await backend.captureWriteEvent(`conversations/${conversationId}`, async () =>
    functions.onMessageCreated.run(await backend.getCreateEvent(path)),
  );
  await functions.onConversationUnread.run(event);
  const markRead = () =>
    callFunction('markConversationRead', recipientId, { conversationId, messageId });
  return { event, markRead };
}

function notifyAnna(fields) {
  return createNotification(services, 'anna', buildNotification(fields));
}

/** Resolves to the e-mails that this run sent. */
async function runJobAt(minute) {
  clock.offsetMs = minute * MINUTE_MS;
  await functions.sendUnreadReminders.run({});
  return mails.splice(0);
}

test('mails 15 minutes after the first unread message, without its text', async () => {
  await sendMessageAt(0);
  await sendMessageAt(13);
  expect(await runJobAt(14)).toEqual([]);
  const sentMails = await runJobAt(15);
  expect(sentMails).toMatchObject([
    { to: 'anna@cortile.test', subject: 'You have unread messages on Cortile' },
  ]);
  expect(sentMails[0].text).toContain('• bruno\nOpen in Cortile: https://cortile.test/chats');
  expect(JSON.stringify(sentMails)).not.toContain(MESSAGE_TEXT);
});

test('a read message causes no mail, and the next one gets its own 15 minutes', async () => {
  await (await sendMessageAt(0)).markRead();
  await sendMessageAt(10);
  expect(await runJobAt(24)).toEqual([]);
  expect(await runJobAt(25)).toHaveLength(1);
});

test('two crossing messages in one summary update remind both members', async () => {
  const target = { contextType: 'none', recipientId: 'bruno' };
  const conversationId = await createConversation(db, 'anna', target);
  await db
    .doc(`conversations/${conversationId}/messages/crossing`)
    .set(buildMessageDocument(conversationId, 'crossing', 'anna', MESSAGE_TEXT, clock.now()));
  await sendMessageAt(1);
  const addresses = (await runJobAt(16)).map(({ to }) => to);
  expect(addresses.sort()).toEqual(['anna@cortile.test', 'bruno@cortile.test']);
});

test('mails at most once in 6 hours, and never twice about one event', async () => {
  const { event } = await sendMessageAt(0);
  await notifyAnna();
  expect(await runJobAt(15)).toHaveLength(1);
  await sendMessageAt(20, 'carla');
  expect(await runJobAt(374)).toEqual([]);
  const [{ text }] = await runJobAt(375);
  expect(text).toContain('carla');
  expect(text).not.toMatch(/bruno|City bike/);
  await functions.onConversationUnread.run(event);
  expect(await runJobAt(MINUTES_PER_DAY)).toEqual([]);
});

test('overlapping runs send one mail', async () => {
  await sendMessageAt(0);
  expect((await Promise.all([runJobAt(15), runJobAt(15)])).flat()).toHaveLength(1);
});

test('mails unread offers in the user’s language, but no read offer and no comment', async () => {
  await createUser('anna', { locale: 'it' });
  await notifyAnna();
  await notifyAnna({ id: 'read', subject: 'Desk lamp' });
  await notifyAnna({ id: 'comment', kind: 'commentAdded', subject: 'Nice photo' });
  await db.doc('users/anna/notifications/read').update({ isRead: true });
  const [{ subject, text }] = await runJobAt(15);
  expect(subject).toBe('Hai novità sulle offerte su Cortile');
  expect(text.match(/^• .*/gm)).toEqual(['• City bike']);
  expect(text).toContain('Annulla l’iscrizione');
});

test('names and titles are literal in the body, and absent from the headers', async () => {
  const userText = '<img src=x>{{name}}$t(a)\nBcc:x';
  await createUser('bruno', { displayName: userText });
  await sendMessageAt(0);
  await notifyAnna({ subject: userText });
  const [{ text, ...otherFields }] = await runJobAt(15);
  expect(text.split(`• ${userText}\n`)).toHaveLength(3);
  expect(JSON.stringify(otherFields)).not.toMatch(/img|Bcc/);
});

test.each([
  { blockedIds: ['bruno'] },
  { blockedByIds: ['bruno'] },
  { disabledNotifications: ['email'] },
  { disabledNotifications: ['messages', 'offers'] },
  { status: 'suspended' },
])('a scheduled mail is dropped once the user has %j', async (fields) => {
  await sendMessageAt(0);
  await notifyAnna();
  await db.doc('users/anna').update(fields);
  expect(await runJobAt(15)).toEqual([]);
});

test('a deleted account gets no mail, and a late event stores nothing under it', async () => {
  const { event } = await sendMessageAt(0);
  await db.doc('users/anna').set({ status: 'deleted' });
  expect(await runJobAt(15)).toEqual([]);
  await db.doc('users/anna/mailReminders/unread').delete();
  await functions.onConversationUnread.run(event);
  expect(await backend.getData('users/anna/mailReminders/unread')).toBeUndefined();
});

test('a failed mail is retried, and does not stop the others', async () => {
  await sendMessageAt(0);
  await sendMessageAt(1, 'bruno', 'carla');
  mailer.send.mockRejectedValueOnce(new Error('SMTP 451'));
  await expect(runJobAt(20)).rejects.toThrow('SMTP 451');
  expect(mails.splice(0)).toMatchObject([{ to: 'carla@cortile.test' }]);
  expect(await runJobAt(80)).toMatchObject([{ to: 'anna@cortile.test' }]);
});

test('a run reads no document for what was mailed and is still unread', async () => {
  await sendMessageAt(0);
  await notifyAnna();
  await runJobAt(15);
  const getSpy = jest.spyOn(Query.prototype, 'get');
  await runJobAt(MINUTES_PER_DAY);
  const snapshots = await Promise.all(getSpy.mock.results.map(({ value }) => value));
  getSpy.mockRestore();
  expect(snapshots.map(({ size }) => size)).toEqual([0]);
});
