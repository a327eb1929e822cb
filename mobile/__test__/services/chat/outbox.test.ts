import { AppError, createRateLimitError, HOUR_MS, MAX_UNSENT_COUNT } from '@cortile/domain';
import { writeMessage } from '../../../src/services/chat/messageService';
import { getBackoffDelayMs, MAX_ATTEMPT_COUNT } from '../../../src/services/chat/retryPolicy';
import {
  buildPhoto,
  buildText,
  listStatuses,
  setUpOutbox,
  uploadFile,
  waitUntil,
} from './outboxHarness';

const harness = setUpOutbox();
const { createThread, db, fetchMessageIds, getStoredEntries, launchOutbox } = harness;

const waitForStatuses = (outbox, ...expected) =>
  waitUntil(outbox, (statuses) => statuses.join() === expected.join());

let threadId;
beforeEach(async () => {
  threadId = await createThread('recipient');
});

test('a lost acknowledgement gives two sent messages and an unread count of 2', async () => {
  const write = jest.fn(writeMessage).mockImplementationOnce(async (message) => {
    await writeMessage(message);
    throw new AppError('unavailable', 'The response was dropped.');
  });
  const outbox = await launchOutbox({ writeMessage: write });
  outbox.stopDelivery();
  await outbox.enqueueMessage(buildText(threadId, 'text'));
  await outbox.enqueueMessage(buildPhoto(threadId, 'photo'));
  expect(write).not.toHaveBeenCalled();
  expect(getStoredEntries()).toHaveLength(2);

  await outbox.startDelivery();
  await waitForStatuses(outbox, 'sent', 'sent');
  expect(await fetchMessageIds(threadId)).toEqual(['text', 'photo']);
  expect(getStoredEntries()).toEqual([]);
  for (const [{ clientId }] of write.mock.calls) {
    const event = await harness.getCreateEvent(`conversations/${threadId}/messages/${clientId}`);
    await harness.functions.onMessageCreated.run(event);
  }
  expect((await harness.getData(`conversations/${threadId}`)).unread.recipient).toBe(2);
});

test.each([
  ['retried', (outbox) => outbox.retryMessage('photo'), ['photo', 'later']],
  ['discarded', (outbox) => outbox.removeMessages(['photo']), ['later']],
])(
  'a failed message holds up only its own thread, until it is %s',
  async (_name, resolveFailure, expectedIds) => {
    const otherThreadId = await createThread('other');
    const upload = jest.fn().mockRejectedValue(new AppError('upload_failed', 'HTTP 503.'));
    const deleteFile = jest.fn(async () => {});
    const outbox = await launchOutbox({ uploadFile: upload, deleteFile });
    await outbox.enqueueMessage(buildPhoto(threadId, 'photo'));
    await outbox.enqueueMessage(buildText(threadId, 'later'));
    await outbox.enqueueMessage(buildText(otherThreadId, 'unrelated'));
    await waitForStatuses(outbox, 'failed', 'sending', 'sent');
    expect(upload).toHaveBeenCalledTimes(MAX_ATTEMPT_COUNT);
    expect(deleteFile).not.toHaveBeenCalled();

    upload.mockImplementation(uploadFile);
    resolveFailure(outbox);
    await waitUntil(outbox, (statuses) => statuses.every((status) => status === 'sent'));
    expect(await fetchMessageIds(threadId)).toEqual(expectedIds);
    expect(deleteFile).toHaveBeenCalledTimes(1);
  },
);

test('a message to a user who has blocked the sender fails without a retry', async () => {
  await db.doc('users/sender').update({ blockedByIds: ['recipient'] });
  const write = jest.fn(writeMessage);
  const outbox = await launchOutbox({ writeMessage: write });
  await outbox.enqueueMessage(buildText(threadId, 'text'));
  await waitForStatuses(outbox, 'failed');
  await outbox.startDelivery();
  expect(getStoredEntries()).toMatchObject([{ failure: { code: 'not_allowed' } }]);
  expect(listStatuses(outbox)).toEqual(['failed']);
  expect(write).toHaveBeenCalledTimes(1);
});

test('a rate-limited message fails at once with the limit, and Retry does not wait', async () => {
  await db.doc('users/sender').update({ 'rateLimitedUntil.messages': Date.now() + HOUR_MS });
  const write = jest.fn(writeMessage);
  const outbox = await launchOutbox({ writeMessage: write });
  await outbox.enqueueMessage(buildText(threadId, 'text'));
  await waitForStatuses(outbox, 'failed');
  expect(outbox.store.getState().entries[0].failure.details.reason).toBe('rateLimits.messages');
  expect(write).toHaveBeenCalledTimes(1);

  await db.doc('users/sender').update({ rateLimitedUntil: {} });
  outbox.retryMessage('text');
  await waitForStatuses(outbox, 'sent');
});

test('a rate-limited message is sent automatically when the window ends', async () => {
  const upload = jest.fn(uploadFile).mockRejectedValueOnce(createRateLimitError('uploads', 1));
  const outbox = await launchOutbox({ uploadFile: upload });
  const failure = waitUntil(outbox, (statuses) => statuses.includes('failed'));
  await outbox.enqueueMessage(buildPhoto(threadId, 'photo'));
  await outbox.enqueueMessage(buildText(threadId, 'later'));
  await failure;
  await waitForStatuses(outbox, 'sent', 'sent');
  expect(await fetchMessageIds(threadId)).toEqual(['photo', 'later']);
});

test("a queued message is never stored under the next account's sign-in", async () => {
  const outbox = await launchOutbox();
  harness.signInAs('recipient');
  await outbox.enqueueMessage(buildText(threadId, 'text'));
  await waitForStatuses(outbox, 'failed');
  expect(await fetchMessageIds(threadId)).toEqual([]);
});

test('a message discarded during its upload is not sent', async () => {
  const outbox = await launchOutbox({
    uploadFile: async (file, envelope) => {
      outbox.removeMessages(['photo']);
      return uploadFile(file, envelope);
    },
  });
  await outbox.enqueueMessage(buildPhoto(threadId, 'photo'));
  await outbox.enqueueMessage(buildText(threadId, 'text'));
  await waitForStatuses(outbox, 'sent');
  expect(await fetchMessageIds(threadId)).toEqual(['text']);
});

test('a message that another tab discards before or during its upload is not sent', async () => {
  const removedIds = new Set(['discarded']);
  const outbox = await launchOutbox({
    isEntryRemoved: async (clientId) => removedIds.has(clientId),
    uploadFile: (file, envelope) => {
      removedIds.add(envelope.clientId);
      return uploadFile(file, envelope);
    },
  });
  await outbox.enqueueMessage(buildText(threadId, 'discarded'));
  await outbox.enqueueMessage(buildPhoto(threadId, 'photo'));
  await outbox.enqueueMessage(buildText(threadId, 'text'));
  await waitUntil(outbox, (statuses) => statuses.every((status) => status === 'sent'));
  expect(await fetchMessageIds(threadId)).toEqual(['text']);
});

test('a full outbox refuses another message and keeps the rest', async () => {
  const outbox = await launchOutbox();
  outbox.stopDelivery();
  for (let index = 0; index < MAX_UNSENT_COUNT; index++) {
    await outbox.enqueueMessage(buildText(threadId, `text-${index}`));
  }
  expect(() => outbox.enqueueMessage(buildText(threadId, 'excess'))).toThrow(AppError);
  expect(getStoredEntries()).toHaveLength(MAX_UNSENT_COUNT);
});

test('the retry delay doubles up to 30 seconds', () => {
  expect([1, 2, 3, 6, 2000].map(getBackoffDelayMs)).toEqual([1000, 2000, 4000, 30_000, 30_000]);
});
