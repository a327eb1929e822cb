import { DAY_MS, MINUTE_MS, POST_FORM_SCHEMAS } from '@cortile/domain';
import * as v from 'valibot';
import {
  buildCommentDocument,
  buildLikeDocument,
  buildPostDocument,
} from '../../../dev/seed/builders/post';
import { getOutcome, setUpFunctions } from '../support/functionsHarness';

const { db, clock, functions, objectStore, callFunction, createUser, getData, uploadFile } =
  setUpFunctions();

const createFlash = (fields = {}, userId = 'anna') =>
  callFunction('createFlash', userId, { postId: 'flash', text: 'Pizza?', photos: [], ...fields });

beforeEach(() => createUser('anna'));

test('a Flash expires 24 hours after its first save, and only its author can repeat the save', async () => {
  await createFlash();
  const { createdAt, expiresAt } = await getData('posts/flash');
  expect(expiresAt.toMillis() - createdAt.toMillis()).toBe(DAY_MS);

  clock.offsetMs = MINUTE_MS;
  await createFlash({ text: ' Pizza  at 8? ' });
  await createUser('bruno');
  expect(await getOutcome(createFlash({}, 'bruno'))).toBe('conflict');
  expect(await getData('posts/flash')).toMatchObject({
    authorId: 'anna',
    text: 'Pizza at 8?',
    expiresAt,
  });
  const { now } = await callFunction('getServerTime', 'anna', {});
  expect(now).toBeGreaterThanOrEqual(createdAt.toMillis() + MINUTE_MS);
});

test.each([
  [140, true],
  [141, false],
])('form and server agree on a Flash of %d emoji', async (count, isValid) => {
  const text = '😀'.repeat(count);
  expect(v.is(POST_FORM_SCHEMAS.flash, { text, photos: [] })).toBe(isValid);
  expect(await getOutcome(createFlash({ text }))).toBe(isValid ? 'ok' : 'invalid_input');
});

test.each([
  { text: '  ' },
  { photos: ['memory://public/bruno/a.jpg'] },
  { photos: ['https://example.com/a.jpg'] },
  { photos: ['memory://public/anna/a.jpg', 'memory://public/anna/b.jpg'] },
  { postId: 'a/likes/b' },
  { expiresAt: 0 },
])('a Flash with %j is refused', async (fields) => {
  expect(await getOutcome(createFlash(fields))).toBe('invalid_input');
});

test('the daily cleanup purges an expired Flash with its photo, likes and comments', async () => {
  await createFlash({ photos: [await uploadFile('anna', 'public/anna/a.jpg')] });
  await db.doc('posts/flash/likes/bruno').set(buildLikeDocument('flash', 'bruno'));
  await db.doc('posts/flash/comments/first').set(buildCommentDocument('flash', 'bruno'));
  await db.doc('posts/vibe').set(buildPostDocument('anna'));
  clock.offsetMs = DAY_MS;
  await createFlash({ postId: 'recent' });

  await functions.runDailyCleanup.run({});
  // listDocuments also returns a missing document that still has subcollections.
  expect((await db.collection('posts').listDocuments()).map(({ id }) => id)).toEqual([
    'recent',
    'vibe',
  ]);
  expect(objectStore.objects.size).toBe(0);
});
