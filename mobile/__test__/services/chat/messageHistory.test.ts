import { PAGE_SIZE } from '@cortile/domain';
import { Timestamp } from 'firebase-admin/firestore';
import {
  buildMessageDocument,
  createConversation,
} from '../../../../dev/seed/builders/conversation';
import {
  observeConversations,
  observeUnreadConversations,
} from '../../../src/services/chat/conversationService';
import {
  fetchOlderMessages,
  observeRecentMessages,
} from '../../../src/services/chat/messageService';
import { appendOlderPage, mergeRecentPage } from '../../../src/utils/chat/messageHistory';
import { setUpServices } from '../support/servicesHarness';

// The conversation, the other member's profile, the listing or item, and an accepted offer.
const HEADER_DOCUMENT_COUNT = 4;

const { createUser, db, seedBulk, signInAs } = setUpServices();

let threadId;
beforeEach(async () => {
  await Promise.all([createUser('anna'), createUser('bruno')]);
  threadId = await createConversation(db, 'anna', { contextType: 'none', recipientId: 'bruno' });
  signInAs('anna');
});

/** The messages are a microsecond apart, which a cursor in milliseconds could not tell apart. */
function seedMessages(startIndex, count) {
  return seedBulk(count, (offset) => {
    const index = startIndex + offset;
    const message = buildMessageDocument(threadId, `m${index}`, 'bruno', String(index));
    const createdAt = new Timestamp(1_800_000_000, index * 1000);
    return [`conversations/${threadId}/messages/m${index}`, { ...message, createdAt }];
  });
}

async function readFirstValue(subscribe) {
  let unsubscribe;
  return new Promise((resolve, reject) => {
    // A slow first response is reported as `unavailable`, and the listener carries on.
    unsubscribe = subscribe({
      next: resolve,
      error: (error) => error.code === 'unavailable' || reject(error),
    });
  }).finally(() => unsubscribe());
}

const readRecentPage = () => readFirstValue(observeRecentMessages(threadId));
const listIndexes = ({ rows }) => rows.map(({ text }) => Number(text));
const countDown = (first, length) => Array.from({ length }, (_, offset) => first - offset);

test('opening a thread of 5,000 messages reads at most 40 documents, and each older page 20', async () => {
  await seedMessages(0, 5000);
  const recent = await readRecentPage();
  expect(recent.rows.length + HEADER_DOCUMENT_COUNT).toBeLessThanOrEqual(40);
  expect(listIndexes(recent)).toEqual(countDown(4999, 30));

  const second = await fetchOlderMessages(threadId, recent.nextCursor);
  const third = await fetchOlderMessages(threadId, second.nextCursor);
  expect(listIndexes(second)).toEqual(countDown(4969, PAGE_SIZE));
  expect(listIndexes(third)).toEqual(countDown(4949, PAGE_SIZE));
});

test.each([
  [5, 55],
  [29, 79],
  [45, 30],
])(
  '%i messages that arrive during a page fetch leave no gap',
  async (arrivalCount, expectedRowCount) => {
    await seedMessages(0, 60);
    let history = mergeRecentPage(undefined, await readRecentPage());
    const cursor = history.nextCursor;
    const olderPage = await fetchOlderMessages(threadId, cursor);

    await seedMessages(60, arrivalCount);
    history = appendOlderPage(mergeRecentPage(history, await readRecentPage()), cursor, olderPage);
    expect(listIndexes(history)).toEqual(countDown(59 + arrivalCount, expectedRowCount));

    while (history.nextCursor) {
      const page = await fetchOlderMessages(threadId, history.nextCursor);
      history = appendOlderPage(history, history.nextCursor, page);
    }
    expect(listIndexes(history)).toEqual(countDown(59 + arrivalCount, 60 + arrivalCount));
  },
);

test('a conversation without messages is listed for its creator only, and is not unread', async () => {
  expect(await readFirstValue(observeConversations('anna', PAGE_SIZE))).toMatchObject([
    { id: threadId },
  ]);
  expect(await readFirstValue(observeUnreadConversations('anna'))).toEqual([]);
  signInAs('bruno');
  expect(await readFirstValue(observeConversations('bruno', PAGE_SIZE))).toEqual([]);
});
