import {
  buildCaseId,
  buildReportTarget,
  REPORT_NOTE_LENGTH,
  REPORT_REASONS,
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
import { buildItemDocument } from '../../dev/seed/builders/item';
import { buildListingDocument } from '../../dev/seed/builders/listing';
import { buildCommentDocument, buildPostDocument } from '../../dev/seed/builders/post';
import { buildReportDocument, getReportPath } from '../../dev/seed/builders/report';
import { isAllowed, setUpRules } from './support/rulesHarness';

const TARGETS = {
  listing: buildReportTarget('listing', 'room', 'owner'),
  item: buildReportTarget('item', 'lamp', 'owner'),
  post: buildReportTarget('post', 'vibe', 'owner'),
  comment: buildReportTarget('comment', 'reply', 'owner', 'vibe'),
  user: buildReportTarget('user', 'owner', 'owner'),
  message: buildReportTarget('message', 'hello', 'owner', 'thread'),
};
const CONTENT = {
  'housingListings/room': buildListingDocument('owner'),
  'marketItems/lamp': buildItemDocument('owner'),
  'posts/vibe': buildPostDocument('owner'),
  'posts/vibe/comments/reply': buildCommentDocument('vibe', 'owner'),
};
const HIDDEN_CONTENT = Object.fromEntries(
  Object.entries(CONTENT).map(([path, fields]) => [
    path,
    { ...fields, status: 'hidden', hiddenReasons: ['reports'] },
  ]),
);
const REPORT_PATH = getReportPath('stranger', TARGETS.item);
const REPORT = { [REPORT_PATH]: buildReportDocument('stranger', TARGETS.item) };

const { getDatabase, seedDocuments, listAllowedCallers } = setUpRules(() => ({
  ...CONTENT,
  'profiles/owner': { displayName: 'owner' },
  'conversations/thread': { memberIds: ['owner', 'stranger'] },
  'conversations/thread/messages/hello': buildMessageDocument('thread', 'hello', 'owner', 'Hi'),
}));

function sendReport(userId, target, overrides = {}, path = getReportPath(userId, target)) {
  const fields = { ...buildReportDocument(userId, target), createdAt: serverTimestamp() };
  return setDoc(doc(getDatabase(userId), path), { ...fields, ...overrides });
}

async function listReportableTypes() {
  const types = Object.keys(TARGETS);
  const results = await Promise.all(
    types.map((type) => isAllowed(sendReport('stranger', TARGETS[type]))),
  );
  return types.filter((_type, index) => results[index]);
}

test.each(Object.keys(TARGETS))(
  'active readers other than its owner can report a %s',
  async (type) => {
    expect(await listAllowedCallers((_db, userId) => sendReport(userId, TARGETS[type]))).toEqual(
      type === 'message' ? ['stranger'] : ['stranger', 'moderator'],
    );
  },
);

test.each(REPORT_REASONS)('reason %s is accepted once, with the longest note', async (reason) => {
  const content = { reason, note: 'a'.repeat(REPORT_NOTE_LENGTH.max) };
  expect(await isAllowed(sendReport('stranger', TARGETS.item, content))).toBe(true);
  expect(await isAllowed(sendReport('stranger', TARGETS.item, content))).toBe(false);
});

test('a malformed or forged report is refused', async () => {
  const invalidFields = [
    { reason: 'boring' },
    { note: ' ' },
    { note: 'a'.repeat(REPORT_NOTE_LENGTH.max + 1) },
    { status: 'actioned' },
    { reporterId: 'moderator' },
    { targetOwnerId: 'moderator' },
    { createdAt: new Date(0) },
    { weight: 3 },
  ];
  for (const fields of invalidFields) {
    expect([fields, await isAllowed(sendReport('stranger', TARGETS.item, fields))]).toEqual([
      fields,
      false,
    ]);
  }
  const otherIdRequests = [
    sendReport('stranger', TARGETS.item, {}, `${REPORT_PATH}2`),
    sendReport('stranger', TARGETS.item, { caseId: 'item_lamp2' }, `${REPORT_PATH}2`),
    sendReport('stranger', { ...TARGETS.item, targetParentId: 'second' }),
    sendReport('stranger', { ...TARGETS.item, targetId: 'missing' }),
  ];
  expect(await Promise.all(otherIdRequests.map(isAllowed))).not.toContain(true);
});

test.each([
  ['hidden', HIDDEN_CONTENT],
  ['behind a block', { 'users/stranger': buildUser({ id: 'stranger', blockedByIds: ['owner'] }) }],
])(
  'content that is %s cannot be reported, but its owner and messages can',
  async (_name, documents) => {
    await seedDocuments(documents);
    expect(await listReportableTypes()).toEqual(['user', 'message']);
  },
);

test.each([
  ['of another hub', { kind: 'hub' }],
  ['that has expired', { kind: 'flash', createdAt: 0 }],
])('a post %s and its comments cannot be reported', async (_name, fields) => {
  await seedDocuments({ 'posts/vibe': buildPostDocument('owner', fields) });
  expect(await listReportableTypes()).toEqual(['listing', 'item', 'user', 'message']);
});

test('only its reporter and moderators read a report, and nobody changes it', async () => {
  const readReport = (db) => getDoc(doc(db, REPORT_PATH));
  expect(await listAllowedCallers(readReport, REPORT)).toEqual(['stranger', 'moderator']);
  expect(await listAllowedCallers(readReport)).toEqual(['stranger']);
  expect(
    await listAllowedCallers(
      (db) => updateDoc(doc(db, REPORT_PATH), { status: 'dismissed' }),
      REPORT,
    ),
  ).toEqual([]);
  expect(await listAllowedCallers((db) => deleteDoc(doc(db, REPORT_PATH)), REPORT)).toEqual([]);
});

test('moderators list reports, except those about their own content', async () => {
  const listReports = (ownerId) => (db) =>
    getDocs(query(collection(db, 'reports'), where('targetOwnerId', '==', ownerId)));
  expect(await listAllowedCallers(listReports('owner'), REPORT)).toEqual(['moderator']);
  expect(await listAllowedCallers(listReports('moderator'))).toEqual([]);
});

test('only moderators read cases, and no client writes one or reads a ban', async () => {
  expect(await listAllowedCallers((db) => getDocs(collection(db, 'moderationCases')))).toEqual([
    'moderator',
  ]);
  expect(
    await listAllowedCallers((db) =>
      setDoc(doc(db, 'moderationCases/item_lamp'), { status: 'closed' }),
    ),
  ).toEqual([]);
  expect(await listAllowedCallers((db) => getDoc(doc(db, 'emailBans/digest')))).toEqual([]);
});

test.each(Object.keys(CONTENT))('the owner cannot bring back hidden %s', async (path) => {
  await seedDocuments(HIDDEN_CONTENT);
  const reference = doc(getDatabase('owner'), path);
  const times = 'updatedAt' in CONTENT[path] ? { updatedAt: serverTimestamp() } : {};
  const restoreStatus = () => updateDoc(reference, { status: CONTENT[path].status, ...times });
  expect(await isAllowed(restoreStatus())).toBe(false);
  expect(await isAllowed(updateDoc(reference, { hiddenReasons: [], ...times }))).toBe(false);
  expect(await isAllowed(setDoc(reference, { ...CONTENT[path], ...times }))).toBe(false);
  expect(await isAllowed(updateDoc(reference, { status: 'deleted', ...times }))).toBe(true);
  expect(await isAllowed(restoreStatus())).toBe(false);
});

test.each([
  ['listing', 'housingListings/room'],
  ['item', 'marketItems/lamp'],
  ['post', 'posts/vibe'],
  ['comment', 'posts/vibe/comments/reply'],
])('the id of a reported and deleted %s cannot be reused', async (type, path) => {
  const caseId = buildCaseId({ ...TARGETS[type], targetId: 'reported' });
  await seedDocuments({ [`moderationCases/${caseId}`]: { status: 'closed' } });
  const { parent } = doc(getDatabase('owner'), path);
  const times = 'updatedAt' in CONTENT[path] ? { updatedAt: serverTimestamp() } : {};
  const createContent = (id) =>
    setDoc(doc(parent, id), { ...CONTENT[path], ...times, createdAt: serverTimestamp() });
  expect(await isAllowed(createContent('reported'))).toBe(false);
  expect(await isAllowed(createContent('unreported'))).toBe(true);
});

test.each([{ isProfileHidden: false }, { blockedByIds: ['stranger'] }, { suspension: null }])(
  'no client writes %j to a user',
  async (fields) => {
    expect(await listAllowedCallers((db) => updateDoc(doc(db, 'users/owner'), fields))).toEqual([]);
  },
);
