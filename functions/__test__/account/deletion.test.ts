import { DAY_MS, DELETION_REPEAT_DAYS } from '@cortile/domain';
import { WriteBatch } from 'firebase-admin/firestore';
import { buildMessageDocument } from '../../../dev/seed/builders/conversation';
import { buildListingDocument } from '../../../dev/seed/builders/listing';
import { buildCommentDocument, buildLikeDocument } from '../../../dev/seed/builders/post';
import { buildRules } from '../../../firestore/buildRules';
import { dumpDatabase, findMatchingPaths, listAllDocuments } from '../support/databaseScan';
import { getOutcome, setUpFunctions } from '../support/functionsHarness';
import { deliverEvent } from '../support/triggerEvents';
import { EMAIL, NAME_PATTERN, seedFullAccount, USER_ID } from './accountFixture';

const backend = setUpFunctions();
const { db, clock, functions, mails, objectStore, services, callFunction, getData } = backend;
let conversationId;

const requestDeletion = (id = USER_ID) =>
  callFunction('deleteAccount', id, { confirmation: 'DELETE' });

async function runJob(userId = USER_ID) {
  await deliverEvent(functions, null, await db.doc(`accountDeletions/${userId}`).get());
}

function runDailyCleanup(dayCount) {
  clock.offsetMs = dayCount * DAY_MS;
  return functions.runDailyCleanup.run({});
}

function decideOpenCase(action) {
  return callFunction('decideCase', 'moderator', { caseId: 'listing_own', action, reason: 'scam' });
}

async function signIn() {
  await callFunction('requestSignInCode', null, { email: EMAIL });
  const code = mails.at(-1).subject.slice(0, 6);
  return getOutcome(callFunction('verifySignInCode', null, { email: EMAIL, code }));
}

/** The uid may be only where the privacy notice says: her chat, the tombstone and `otherPaths`. */
async function expectNoPersonalData(otherPaths = []) {
  const dump = await dumpDatabase(db);
  const conversationPath = `conversations/${conversationId}`;
  const messagePaths = ['message-0', 'message-1', 'photo'].map(
    (id) => `${conversationPath}/messages/${id}`,
  );
  expect(findMatchingPaths(dump, NAME_PATTERN)).toEqual([]);
  expect(findMatchingPaths(dump, `/${USER_ID}/`)).toEqual([]);
  expect(findMatchingPaths(dump, USER_ID)).toEqual(
    [conversationPath, ...messagePaths, `users/${USER_ID}`, ...otherPaths].sort(),
  );
  expect(Object.keys(dump).filter((path) => /^(posts|marketItems)\/own/.test(path))).toEqual([]);
  expect(dump[`users/${USER_ID}`]).toEqual({ status: 'deleted' });
  const keys = [...objectStore.objects.keys()];
  expect(keys.filter((key) => !key.startsWith('evidence/listing_other/'))).toEqual([
    'public/bruno/room.jpg',
    'public/bruno/room.thumb.jpg',
  ]);
}

beforeEach(async () => {
  ({ conversationId } = await seedFullAccount(backend));
});

test('the fixture fills every collection that the rules name', async () => {
  await runDailyCleanup(0);
  const filledCollections = (await listAllDocuments(db)).map(({ ref }) => ref.parent.id);
  const collections = [...buildRules().matchAll(/match \S*\/(\w+)\/{\w+} {/g)].map(([, id]) => id);
  expect(collections).toContain('messages');
  expect(collections.filter((id) => !filledCollections.includes(id))).toEqual([]);
});

test('the call itself unlists the content and removes the profile, addresses and Auth user', async () => {
  await services.auth.createUser({ uid: USER_ID });
  const mistypedCall = callFunction('deleteAccount', USER_ID, { confirmation: 'DELET' });
  expect(await getOutcome(mistypedCall)).toBe('invalid_input');
  await requestDeletion();

  const dump = await dumpDatabase(db);
  for (const collection of ['housingListings', 'marketItems', 'posts']) {
    expect(dump[`${collection}/own`].status).toBe('hidden');
  }
  expect(dump[`profiles/${USER_ID}`]).toBeUndefined();
  expect(findMatchingPaths(dump, 'ludovica@')).toEqual([]);
  await expect(services.auth.getUser(USER_ID)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });

  expect(await signIn()).toBe('ok');
  await runJob();
  const { docs } = await db.collection('emailIndex').where('email', '==', EMAIL).get();
  expect(docs[0].get('userId')).not.toBe(USER_ID);
});

test('the job leaves no personal data, releases reservations and corrects counts', async () => {
  await decideOpenCase('dismiss');
  const documents = await listAllDocuments(db);
  await requestDeletion();
  await runJob();
  for (const before of documents) await deliverEvent(functions, before, await before.ref.get());

  await expectNoPersonalData([`accountDeletions/${USER_ID}`]);
  const dump = await dumpDatabase(db);
  expect(dump).toMatchObject({
    'marketItems/reserved': { status: 'available', reservedForId: null },
    'marketItems/sold': { status: 'sold', reservedForId: null },
    'posts/other': { likeCount: 1, commentCount: 1 },
    [`conversations/${conversationId}`]: {
      context: null,
      lastMessage: { type: 'removed' },
      unread: { bruno: 2 },
    },
    [`conversations/${conversationId}/messages/message-1`]: { text: 'Come on Friday' },
  });
  const releases = Object.values(dump).filter(({ kind }) => kind === 'reservationReleased');
  expect(releases.map(({ targetId }) => targetId)).toEqual(['ownReserved', 'reserved']);

  await callFunction('markConversationRead', 'bruno', { conversationId, messageId: 'photo' });
  expect((await getData(`conversations/${conversationId}`)).unread.bruno).toBe(0);
  await requestDeletion('bruno');
  await runJob('bruno');
  expect(findMatchingPaths(await dumpDatabase(db), conversationId)).toEqual([]);
});

test('late events recreate no content, and the repeated job removes a late upload', async () => {
  await decideOpenCase('dismiss');
  const documents = await listAllDocuments(db);
  await requestDeletion();
  await runJob();
  for (const document of documents) await deliverEvent(functions, null, document);
  await expectNoPersonalData([`accountDeletions/${USER_ID}`]);

  objectStore.objects.set(`public/${USER_ID}/late.jpg`, { body: Buffer.from('x') });
  await runDailyCleanup(DELETION_REPEAT_DAYS);
  await expectNoPersonalData();
});

test('a preset question stays, and an agreed meeting goes with its place', async () => {
  const conversationPath = `conversations/${conversationId}`;
  const terms = { kind: 'viewing', startsAt: Date.now() + DAY_MS };
  const messages = [
    ['question', USER_ID, { type: 'preset', presetId: 'availability' }],
    ['proposal', USER_ID, { type: 'proposal', ...terms, place: 'Ring at Ludovica’s door' }],
    [
      'proposal-answer',
      'bruno',
      { type: 'response', ...terms, proposalId: 'proposal', decision: 'accepted' },
    ],
  ];
  for (const [id, senderId, content] of messages) {
    const reference = db.doc(`${conversationPath}/messages/${id}`);
    await reference.set(buildMessageDocument(conversationId, id, senderId, content));
    await deliverEvent(functions, null, await reference.get());
  }
  expect((await getData(conversationPath)).meeting).toMatchObject(terms);
  await decideOpenCase('dismiss');
  await requestDeletion();
  await runJob();

  const dump = await dumpDatabase(db);
  expect(findMatchingPaths(dump, NAME_PATTERN)).toEqual([]);
  expect(dump).toMatchObject({
    [conversationPath]: { meeting: null },
    [`${conversationPath}/messages/question`]: { type: 'preset', presetId: 'availability' },
    [`${conversationPath}/messages/proposal`]: { type: 'removed' },
  });
});

test('the daily job finishes the deletion of 5,000 documents after repeated crashes', async () => {
  const text = 'Written by Ludovica';
  await backend.seedBulk(
    5000,
    (index) =>
      [
        [`housingListings/bulk-${index}`, buildListingDocument(USER_ID, { title: text })],
        [`posts/other/comments/bulk-${index}`, buildCommentDocument('other', USER_ID, { text })],
        [`posts/own/likes/bulk-${index}`, buildLikeDocument('own', `bulk-${index}`)],
        [`users/bruno/notifications/bulk-${index}`, { actorId: USER_ID }],
        [`uploads/bulk-${index}`, { ownerId: USER_ID, key: `public/${USER_ID}/${index}.jpg` }],
      ][index % 5],
  );
  await decideOpenCase('dismiss');
  await requestDeletion();

  const { commit } = WriteBatch.prototype;
  for (let runIndex = 0; runIndex < 4; runIndex++) {
    let commitCount = 0;
    const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(function () {
      return ++commitCount > 4 ? Promise.reject(new Error('Killed')) : commit.call(this);
    });
    await expect(runJob().finally(() => commitSpy.mockRestore())).rejects.toThrow('Killed');
  }
  expect(await getData('posts/other/comments/bulk-1')).toBeUndefined();
  expect(await getData('uploads/bulk-4')).toBeDefined();

  await runDailyCleanup(1);
  await expectNoPersonalData([`accountDeletions/${USER_ID}`]);
});

test('an open case outlives the account by at most 30 days, and Suspend still bans the address', async () => {
  await requestDeletion();
  await runJob();
  expect(findMatchingPaths(await dumpDatabase(db), NAME_PATTERN)).toEqual([
    'moderationCases/listing_own',
  ]);
  await decideOpenCase('suspend');
  expect(await signIn()).toBe('not_allowed');

  await runDailyCleanup(29);
  await expectNoPersonalData();
});

test('deleting while suspended refuses the address for 12 months', async () => {
  await decideOpenCase('suspend');
  await requestDeletion();
  await runJob();
  await expectNoPersonalData([`accountDeletions/${USER_ID}`]);

  await runDailyCleanup(364);
  expect(await signIn()).toBe('not_allowed');
  await runDailyCleanup(366);
  expect((await db.collection('emailBans').get()).size).toBe(0);
  expect(await signIn()).toBe('ok');
});
