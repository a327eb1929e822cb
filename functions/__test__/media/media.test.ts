import { DAY_MS } from '@cortile/domain';
import { buildListingDocument } from '../../../dev/seed/builders/listing';
import { getOutcome, setUpFunctions } from '../support/functionsHarness';

const {
  callFunction,
  captureWriteEvent,
  clock,
  createUser,
  db,
  functions,
  getData,
  objectStore,
  uploadFile,
} = setUpFunctions();

const listStoredNames = () =>
  [...objectStore.objects.keys()].map((key) => key.split('/').at(-1)).sort();

async function writeListing(photos, status = 'active') {
  const event = await captureWriteEvent('housingListings/listing', (reference) =>
    reference.set(buildListingDocument('owner', { photos, status })),
  );
  await functions.onListingWritten.run(event);
  return event;
}

beforeEach(async () => {
  await createUser('owner', { verified: true });
  await createUser('member');
  await createUser('stranger', { verified: true, universityId: 'luiss' });
  await db.doc('conversations/thread').set({ memberIds: ['owner', 'member'] });
});

test.each([
  ['owner', 'public/owner/a.jpg', 1000, 'ok'],
  ['owner', 'conversations/owner/thread/a.thumb.jpg', 1000, 'ok'],
  ['owner', 'hubs/owner/sapienza/a.jpg', 1000, 'ok'],
  [null, 'public/owner/a.jpg', 1000, 'unauthenticated'],
  ['stranger', 'public/owner/a.jpg', 1000, 'not_allowed'],
  ['stranger', 'conversations/stranger/thread/a.jpg', 1000, 'not_allowed'],
  ['stranger', 'hubs/stranger/sapienza/a.jpg', 1000, 'not_allowed'],
  ['owner', 'public/owner/a.html', 1000, 'invalid_input'],
  ['owner', 'public/owner/../a.jpg', 1000, 'invalid_input'],
  ['owner', 'public/owner/a.jpg', 5 * 1024 * 1024 + 1, 'invalid_input'],
])('createMediaUpload by %s for %s with size %d gives %s', async (userId, key, size, expected) => {
  expect(await getOutcome(callFunction('createMediaUpload', userId, { key, size }))).toBe(expected);
});

test.each([
  ['member', 'conversations/owner/thread/a.jpg', 'ok'],
  ['stranger', 'conversations/owner/thread/a.jpg', 'not_allowed'],
  ['owner', 'hubs/owner/sapienza/a.jpg', 'ok'],
  ['member', 'hubs/owner/sapienza/a.jpg', 'not_allowed'],
  ['stranger', 'hubs/owner/sapienza/a.jpg', 'not_allowed'],
])('getMediaDownloadUrls by %s for %s gives %s', async (userId, key, expected) => {
  expect(
    await getOutcome(callFunction('getMediaDownloadUrls', userId, { urls: [`memory://${key}`] })),
  ).toBe(expected);
});

describe('file lifecycle', () => {
  let firstUrl;
  let secondUrl;

  beforeEach(async () => {
    firstUrl = await uploadFile('owner', 'public/owner/first.jpg');
    secondUrl = await uploadFile('owner', 'public/owner/second.jpg');
    await writeListing([firstUrl]);
  });

  test("deleteMedia removes only the caller's unused files", async () => {
    expect(await getOutcome(callFunction('deleteMedia', 'stranger', { url: secondUrl }))).toBe(
      'not_allowed',
    );
    await callFunction('deleteMedia', 'owner', { url: firstUrl });
    await callFunction('deleteMedia', 'owner', { url: secondUrl });
    expect(listStoredNames()).toEqual(['first.jpg', 'first.thumb.jpg']);
  });

  test('the daily cleanup removes uploads that stayed unused for 7 days', async () => {
    clock.offsetMs = 6 * DAY_MS;
    await functions.runDailyCleanup.run({});
    expect(listStoredNames()).toHaveLength(4);
    clock.offsetMs = 7 * DAY_MS;
    await functions.runDailyCleanup.run({});
    expect(listStoredNames()).toEqual(['first.jpg', 'first.thumb.jpg']);
  });

  test('replacing a photo removes the old files', async () => {
    await writeListing([secondUrl]);
    expect(listStoredNames()).toEqual(['second.jpg', 'second.thumb.jpg']);
  });

  test('a deleted listing is purged with its files, also when the event repeats', async () => {
    await functions.onListingWritten.run(await writeListing([firstUrl, secondUrl], 'deleted'));
    expect(listStoredNames()).toEqual([]);
    expect(await getData('housingListings/listing')).toBeUndefined();
  });
});
