import { buildMessageDocument } from '../../../dev/seed/builders/conversation';
import { buildItemDocument } from '../../../dev/seed/builders/item';
import { buildListingDocument } from '../../../dev/seed/builders/listing';
import { getOutcome, setUpFunctions } from '../support/functionsHarness';

const { callFunction, createUser, db, functions, getCreateEvent, getData, uploadFile } =
  setUpFunctions();

const openConversation = (userId = 'student') =>
  callFunction('getOrCreateConversation', userId, { contextType: 'listing', contextId: 'room' });

beforeEach(async () => {
  for (const userId of ['poster', 'student', 'stranger']) await createUser(userId);
  await db.doc('housingListings/room').set(buildListingDocument('poster'));
});

test('one conversation exists per pair and listing, shown only to its creator until a message', async () => {
  const { conversationId } = await openConversation();
  expect(await openConversation()).toEqual({ conversationId });
  expect(await getData(`conversations/${conversationId}`)).toMatchObject({
    visibleToIds: ['student'],
    context: { title: 'Bright single room near Sapienza', priceCents: 48000 },
  });
});

test.each([
  ['housingListings/room', { status: 'hidden' }, 'not_found'],
  ['housingListings/room', { ownerId: 'student' }, 'invalid_input'],
  ['users/student', { blockedByIds: ['poster'] }, 'blocked'],
  ['users/poster', { status: 'deleted' }, 'not_found'],
])('after %s gets %j, opening gives %s', async (path, fields, expected) => {
  await db.doc(path).update(fields);
  expect(await getOutcome(openConversation())).toBe(expected);
});

test('repeated and late events leave the unread count and last message right', async () => {
  const { conversationId } = await openConversation();
  const path = `conversations/${conversationId}`;
  const deliverEvent = async (id) =>
    functions.onMessageCreated.run(await getCreateEvent(`${path}/messages/${id}`));
  const markRead = (userId, messageId) =>
    callFunction('markConversationRead', userId, { conversationId, messageId });
  for (const [index, id] of ['a', 'b', 'c'].entries()) {
    await db
      .doc(`${path}/messages/${id}`)
      .set(buildMessageDocument(conversationId, id, 'student', id, Date.now() + index));
  }

  for (const id of ['c', 'a', 'c', 'b']) await deliverEvent(id);
  expect(await getData(path)).toMatchObject({
    unread: { poster: 3, student: 0 },
    unreadByIds: ['poster'],
    lastMessage: { text: 'c' },
    visibleToIds: ['student', 'poster'],
  });

  await markRead('poster', 'b');
  expect((await getData(path)).unread.poster).toBe(1);
  await markRead('poster', 'c');
  await markRead('poster', 'a');
  await deliverEvent('a');
  expect(await getData(path)).toMatchObject({
    unread: { poster: 0 },
    unreadByIds: [],
    lastMessage: { text: 'c' },
  });
  expect(await getOutcome(markRead('stranger', 'c'))).toBe('not_allowed');
});

test('an item conversation goes to the seller, unless the item is hidden', async () => {
  const input = { contextType: 'item', contextId: 'lamp' };
  await db.doc('marketItems/lamp').set(buildItemDocument('poster', { status: 'reserved' }));
  const { conversationId } = await callFunction('getOrCreateConversation', 'student', input);
  expect(await getData(`conversations/${conversationId}`)).toMatchObject({
    memberIds: ['student', 'poster'],
    context: { title: 'Desk lamp', priceCents: 40_00 },
  });

  await db.doc('marketItems/lamp').update({ status: 'hidden' });
  expect(await getOutcome(callFunction('getOrCreateConversation', 'stranger', input))).toBe(
    'not_found',
  );
});

test.each(['jpg', 'mp4', 'mov', 'm4a'])(
  "a message's .%s file is kept, and only members can fetch it",
  async (extension) => {
    const { conversationId } = await openConversation();
    const mediaUrl = await uploadFile(
      'student',
      `conversations/student/${conversationId}/a.${extension}`,
    );
    const path = `conversations/${conversationId}/messages/a`;
    await db
      .doc(path)
      .set({ conversationId, senderId: 'student', type: 'video', mediaUrl, createdAt: new Date() });
    await functions.onMessageCreated.run(await getCreateEvent(path));

    const { docs: uploads } = await db.collection('uploads').get();
    expect(uploads.map((upload) => upload.get('expiresAt'))).toEqual([null]);
    expect((await getData(`conversations/${conversationId}`)).lastMessage).toMatchObject({
      type: 'video',
      text: '',
    });
    const outcomes = ['student', 'poster', 'stranger'].map((userId) =>
      getOutcome(callFunction('getMediaDownloadUrls', userId, { urls: [mediaUrl] })),
    );
    expect(await Promise.all(outcomes)).toEqual(['ok', 'ok', 'not_allowed']);
  },
);
