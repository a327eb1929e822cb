import { buildReportTarget, DAY_MS, MAX_UNSENT_COUNT, RATE_LIMITS } from '@cortile/domain';
import { buildMessageDocument } from '../../../dev/seed/builders/conversation';
import { buildItemContent, buildItemDocument } from '../../../dev/seed/builders/item';
import { buildListingContent, buildListingDocument } from '../../../dev/seed/builders/listing';
import { buildPostContent, buildPostDocument } from '../../../dev/seed/builders/post';
import { getReportPath } from '../../../dev/seed/builders/report';
import { getOutcome } from '../../../functions/__test__/support/functionsHarness';
import { writeMessage } from '../../src/services/chat/messageService';
import { createComment } from '../../src/services/feed/commentService';
import { savePost } from '../../src/services/feed/postWrites';
import { saveListing } from '../../src/services/housing/listingWrites';
import { saveItem } from '../../src/services/market/itemWrites';
import { makeOffer } from '../../src/services/market/offerWrites';
import { createReport } from '../../src/services/moderation/reportService';
import { getErrorMessage } from '../../src/utils/messages';
import { setUpServices } from './support/servicesHarness';

const { callFunction, captureWriteEvent, clock, createUser, db, functions, getData, signInAs } =
  setUpServices();

const IDS = ['first', 'last', 'burst', 'refused'];
const CONVERSATION_ID = 'other_student_none';
const getItemTarget = (id) => buildReportTarget('item', `other-${id}`, 'other');

const DIRECT_WRITES = [
  {
    name: 'listings',
    trigger: 'onListingWritten',
    getPath: (id) => `housingListings/${id}`,
    writeRecord: (id) => saveListing(id, 'student', buildListingContent('student')),
  },
  {
    name: 'items',
    trigger: 'onItemWritten',
    getPath: (id) => `marketItems/${id}`,
    writeRecord: (id) => saveItem(id, 'student', buildItemContent('student')),
  },
  {
    name: 'posts',
    trigger: 'onPostWritten',
    getPath: (id) => `posts/${id}`,
    writeRecord: (id) => savePost(id, 'student', buildPostContent('student')),
  },
  {
    name: 'comments',
    trigger: 'onCommentWritten',
    getPath: (id) => `posts/vibe/comments/${id}`,
    writeRecord: (id) => createComment({ id, postId: 'vibe', authorId: 'student', text: 'Ciao' }),
  },
  {
    name: 'offers',
    trigger: 'onOfferWritten',
    getPath: (id) => `marketItems/other-${id}/offers/student`,
    writeRecord: (id) =>
      makeOffer({ ...buildItemDocument('other'), id: `other-${id}` }, 'student', {
        amount: 100,
        isSwap: false,
        note: null,
      }),
  },
  {
    name: 'reports',
    trigger: 'onReportCreated',
    getPath: (id) => getReportPath('student', getItemTarget(id)),
    writeRecord: (id) => createReport('student', getItemTarget(id), { reason: 'spam', note: null }),
  },
  {
    name: 'messages',
    trigger: 'onMessageCreated',
    toleratedCount: MAX_UNSENT_COUNT,
    getPath: (id) => `conversations/${CONVERSATION_ID}/messages/${id}`,
    writeRecord: (id) => writeMessage(buildMessageDocument(CONVERSATION_ID, id, 'student', 'Ciao')),
  },
];

async function fetchWindow() {
  return (await db.collection('rateLimits').orderBy('writeKeys').get()).docs[0];
}

async function addCountedWrites(count) {
  const window = await fetchWindow();
  const storedKeys = window.get('writeKeys');
  const addedKeys = Array.from({ length: count }, (_, index) => String(storedKeys.length + index));
  await window.ref.update({ writeKeys: [...storedKeys, ...addedKeys] });
}

beforeEach(async () => {
  await createUser('student', { verified: true });
  await createUser('other');
  await db.doc('posts/vibe').set(buildPostDocument('other'));
  for (const id of IDS) await db.doc(`marketItems/other-${id}`).set(buildItemDocument('other'));
  await callFunction('getOrCreateConversation', 'other', {
    contextType: 'none',
    recipientId: 'student',
  });
  signInAs('student');
});
afterEach(() => jest.restoreAllMocks());

test.each(DIRECT_WRITES)(
  '$name: a burst is cut to the limit, and later writes are refused with the reason',
  async ({ name, trigger, getPath, writeRecord, toleratedCount = 0 }) => {
    // Server timestamps are real, so a short window could end during the test.
    jest.replaceProperty(RATE_LIMITS[name], 'windowMs', 50_000 * DAY_MS);
    const events = {};
    for (const id of ['first', 'last', 'burst']) {
      const event = await captureWriteEvent(getPath(id), () => writeRecord(id));
      events[id] = trigger.endsWith('Created') ? { data: event.data.after } : event;
    }

    await functions[trigger].run(events.first);
    await functions[trigger].run(events.first);
    await addCountedWrites(RATE_LIMITS[name].maxCount - 2);
    await functions[trigger].run(events.last);
    await addCountedWrites(toleratedCount);
    await functions[trigger].run(events.burst);
    await functions[trigger].run(events.last);

    const isKept = async (id) => {
      const data = await getData(getPath(id));
      return data !== undefined && data.status !== 'deleted';
    };
    expect(await Promise.all(['first', 'last', 'burst'].map(isKept))).toEqual([true, true, false]);
    expect(await writeRecord('refused').catch(getErrorMessage)).toMatch(
      new RegExp(`^You can \\w+ ${RATE_LIMITS[name].maxCount} .+ Try again in \\d+ hours`),
    );

    await db.doc('users/student').update({ [`rateLimitedUntil.${name}`]: Date.now() - DAY_MS });
    await writeRecord('refused');
    expect(await isKept('refused')).toBe(true);
  },
);

test('a backlog of events from several days is not a burst', async () => {
  jest.replaceProperty(RATE_LIMITS.listings, 'maxCount', 1);
  for (const dayIndex of [1, 2]) {
    const listing = buildListingDocument('student', { createdAt: dayIndex * DAY_MS });
    const path = `housingListings/${dayIndex}`;
    await functions.onListingWritten.run(
      await captureWriteEvent(path, (reference) => reference.set(listing)),
    );
    expect(await getData(path)).toMatchObject({ status: 'active' });
  }
});

test('a long burst is removed without growing the window document', async () => {
  jest.replaceProperty(RATE_LIMITS.listings, 'maxCount', 1);
  const statuses = [];
  for (const id of IDS) {
    const listing = buildListingDocument('student', { createdAt: DAY_MS });
    const path = `housingListings/${id}`;
    await functions.onListingWritten.run(
      await captureWriteEvent(path, (reference) => reference.set(listing)),
    );
    statuses.push((await getData(path)).status);
  }
  expect(statuses).toEqual(['active', 'deleted', 'deleted', 'deleted']);
  expect((await fetchWindow()).get('writeKeys')).toHaveLength(2);
});

test.each([
  ['uploads', 'createMediaUpload', (id) => ({ key: `public/student/${id}.jpg`, size: 1 })],
  [
    'conversations',
    'getOrCreateConversation',
    (id) => ({ contextType: 'item', contextId: `other-${id}` }),
  ],
  ['boards', 'getOrCreateBoard', (name) => ({ name })],
])('%s: %s is refused until the window ends', async (name, callable, buildRequest) => {
  jest.replaceProperty(RATE_LIMITS[name], 'maxCount', 2);
  const outcomes = [];
  for (const id of ['first', 'last', 'refused']) {
    outcomes.push(await getOutcome(callFunction(callable, 'student', buildRequest(id))));
  }
  expect(outcomes).toEqual(['ok', 'ok', 'rate_limited']);
  clock.offsetMs = RATE_LIMITS[name].windowMs;
  expect(await getOutcome(callFunction(callable, 'student', buildRequest('refused')))).toBe('ok');
});

test('a Flash counts as a post', async () => {
  await db.doc('users/student').update({ 'rateLimitedUntil.posts': Date.now() + DAY_MS });
  const request = { postId: 'flash', text: 'Ciao', photos: [] };
  expect(await getOutcome(callFunction('createFlash', 'student', request))).toBe('rate_limited');
});
