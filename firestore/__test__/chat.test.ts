import {
  MAX_VIDEO_DURATION_SEC,
  MAX_VOICE_DURATION_SEC,
  PHOTO_ASPECT_RATIO,
} from '@cortile/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { buildUser } from '../../dev/seed/accounts';
import { buildMessageDocument } from '../../dev/seed/builders/conversation';
import { isAllowed, setUpRules } from './support/rulesHarness';

const CONVERSATION_PATH = 'conversations/thread';
const MESSAGE_PATH = `${CONVERSATION_PATH}/messages/first`;

const { getDatabase, listAllowedCallers, seedDocuments } = setUpRules(() => ({
  'users/recipient': buildUser({ id: 'recipient' }),
  [CONVERSATION_PATH]: {
    memberIds: ['owner', 'recipient'],
    visibleToIds: ['owner'],
    unreadByIds: [],
  },
  [MESSAGE_PATH]: buildMessageDocument('thread', 'first', 'owner', 'Hello'),
}));

function createMessage(db, senderId, fields = {}) {
  return setDoc(doc(db, CONVERSATION_PATH, 'messages/second'), {
    ...buildMessageDocument('thread', 'second', senderId, 'Hello again'),
    createdAt: serverTimestamp(),
    ...fields,
  });
}

const listConversations = (field) => (db) =>
  getDocs(query(collection(db, 'conversations'), where(field, 'array-contains', 'owner')));

test.each([
  ['gets the conversation', (db) => getDoc(doc(db, CONVERSATION_PATH))],
  ['lists their conversations', listConversations('visibleToIds')],
  ['lists their unread conversations', listConversations('unreadByIds')],
  ['gets a message', (db) => getDoc(doc(db, MESSAGE_PATH))],
  ['lists messages', (db) => getDocs(collection(db, CONVERSATION_PATH, 'messages'))],
  ['creates a message', (db, id) => createMessage(db, id, { text: 'a'.repeat(4000) })],
])('only an active member %s', async (_name, operation) => {
  expect(await listAllowedCallers(operation)).toEqual(['owner']);
});

test.each([
  ['lists all conversations', (db) => getDocs(collection(db, 'conversations'))],
  [
    'creates a conversation',
    (db, id) => setDoc(doc(db, 'conversations/new'), { memberIds: [id, 'recipient'] }),
  ],
  [
    'updates a conversation',
    (db) => updateDoc(doc(db, CONVERSATION_PATH), { unread: { owner: 0 } }),
  ],
  ['deletes a conversation', (db) => deleteDoc(doc(db, CONVERSATION_PATH))],
  ['edits a message', (db) => updateDoc(doc(db, MESSAGE_PATH), { text: 'Edited' })],
  ['deletes a message', (db) => deleteDoc(doc(db, MESSAGE_PATH))],
])('no client %s', async (_name, operation) => {
  expect(await listAllowedCallers(operation)).toEqual([]);
});

test.each([
  ['a forged sender', { senderId: 'recipient' }],
  ['another clientId', { clientId: 'other' }],
  ['another conversationId', { conversationId: 'other' }],
  ['blank text', { text: '  ' }],
  ['text over the limit', { text: 'a'.repeat(4001) }],
  ['a client timestamp', { createdAt: new Date(0) }],
  ['an unknown field', { isPinned: true }],
])('denies a message with %s', async (_name, fields) => {
  expect(await isAllowed(createMessage(getDatabase('owner'), 'owner', fields))).toBe(false);
});

test.each([
  [
    'has blocked the sender',
    { 'users/owner': buildUser({ id: 'owner', blockedByIds: ['recipient'] }) },
  ],
  [
    'is blocked by the sender',
    { 'users/owner': buildUser({ id: 'owner', blockedIds: ['recipient'] }) },
  ],
  ['is deleted', { 'users/recipient': { status: 'deleted' } }],
])('the thread is read-only when the recipient %s', async (_name, documents) => {
  await seedDocuments(documents);
  expect(await isAllowed(createMessage(getDatabase('owner'), 'owner'))).toBe(false);
  expect(await isAllowed(getDoc(doc(getDatabase('owner'), MESSAGE_PATH)))).toBe(true);
});

const DIRECTORY = 'memory://conversations/owner/thread';
const PHOTO = {
  type: 'photo',
  mediaUrl: `${DIRECTORY}/a.jpg`,
  aspectRatio: PHOTO_ASPECT_RATIO.min,
};
const VIDEO = {
  type: 'video',
  mediaUrl: `${DIRECTORY}/a.mp4`,
  durationSec: MAX_VIDEO_DURATION_SEC,
};
const VOICE = {
  type: 'voice',
  mediaUrl: `${DIRECTORY}/a.m4a`,
  durationSec: MAX_VOICE_DURATION_SEC,
};

test.each([
  ['the narrowest photo', true, PHOTO],
  ['the widest photo', true, { ...PHOTO, aspectRatio: PHOTO_ASPECT_RATIO.max }],
  ['the longest video', true, VIDEO],
  ['a QuickTime video', true, { ...VIDEO, mediaUrl: `${DIRECTORY}/a.mov` }],
  ['the longest voice note', true, VOICE],
  ['an aspect ratio out of range', false, { ...PHOTO, aspectRatio: 0.01 }],
  ['a longer video', false, { ...VIDEO, durationSec: MAX_VIDEO_DURATION_SEC + 1 }],
  ['a longer voice note', false, { ...VOICE, durationSec: MAX_VOICE_DURATION_SEC + 1 }],
  ['a file of another type', false, { ...VOICE, mediaUrl: VIDEO.mediaUrl }],
  [
    "the recipient's file",
    false,
    { ...PHOTO, mediaUrl: 'memory://conversations/recipient/thread/a.jpg' },
  ],
  [
    "another thread's file",
    false,
    { ...PHOTO, mediaUrl: 'memory://conversations/owner/other/a.jpg' },
  ],
  ['an external URL', false, { ...PHOTO, mediaUrl: 'https://example.com/a.jpg' }],
  ['a photo with text', false, { ...PHOTO, text: 'Hello' }],
  ['an unknown type', false, { ...PHOTO, type: 'sticker' }],
])('a message with %s is allowed: %s', async (_name, expected, content) => {
  const request = setDoc(doc(getDatabase('owner'), CONVERSATION_PATH, 'messages/second'), {
    clientId: 'second',
    conversationId: 'thread',
    senderId: 'owner',
    createdAt: serverTimestamp(),
    ...content,
  });
  expect(await isAllowed(request)).toBe(expected);
});
