import {
  buildCommentDocument,
  buildLikeDocument,
  buildPostDocument,
} from '../../../dev/seed/builders/post';
import { setUpFunctions } from '../support/functionsHarness';

const { db, functions, objectStore, captureWriteEvent, createUser, getData, uploadFile } =
  setUpFunctions();

beforeEach(async () => {
  await createUser('anna');
  await db.doc('posts/vibe').set(buildPostDocument('anna'));
});

async function writeAndDeliverTwice(trigger, path, write) {
  const event = await captureWriteEvent(path, write);
  await trigger.run(event);
  await trigger.run(event);
  return event;
}

test('100 concurrent users liking and unliking, with repeated events, end on the exact count', async () => {
  await Promise.all(
    Array.from({ length: 100 }, async (_, index) => {
      const path = `posts/vibe/likes/user-${index}`;
      const addLike = (reference) => reference.set(buildLikeDocument('vibe', reference.id));
      const likeEvent = await writeAndDeliverTwice(functions.onLikeWritten, path, addLike);
      if (index % 3 !== 0) return;
      await writeAndDeliverTwice(functions.onLikeWritten, path, (reference) => reference.delete());
      await functions.onLikeWritten.run(likeEvent);
    }),
  );
  expect((await getData('posts/vibe')).likeCount).toBe(66);
});

test('commentCount follows hiding, restoring and deletion, and the author is notified once', async () => {
  async function writeComment(authorId, status) {
    await writeAndDeliverTwice(
      functions.onCommentWritten,
      `posts/vibe/comments/${authorId}`,
      (reference) => reference.set(buildCommentDocument('vibe', authorId, { status })),
    );
    return (await getData('posts/vibe')).commentCount;
  }
  expect(await writeComment('anna', 'visible')).toBe(1);
  expect(await writeComment('bruno', 'visible')).toBe(2);
  expect(await writeComment('bruno', 'hidden')).toBe(1);
  expect(await writeComment('bruno', 'visible')).toBe(2);
  expect(await writeComment('bruno', 'deleted')).toBe(1);
  expect(await getData('posts/vibe/comments/bruno')).toBeUndefined();

  const { docs } = await db.collection('users/anna/notifications').get();
  expect(docs.map((document) => document.data())).toMatchObject([
    { kind: 'commentAdded', actorId: 'bruno', targetType: 'post', targetId: 'vibe' },
  ]);
});

test.each([
  ['sapienza', 1],
  ['unicas', 0],
])(
  'a comment in the Sapienza hub gives an author at %s %d notifications',
  async (universityId, expectedCount) => {
    await createUser('carla', { verified: true, universityId });
    await db.doc('posts/hub').set(buildPostDocument('carla', { kind: 'hub' }));
    await writeAndDeliverTwice(
      functions.onCommentWritten,
      'posts/hub/comments/first',
      (reference) => reference.set(buildCommentDocument('hub', 'anna')),
    );
    expect((await db.collection('users/carla/notifications').get()).size).toBe(expectedCount);
  },
);

test('a deleted post is purged with its photos, likes and comments', async () => {
  await db.doc('posts/vibe').update({ photos: [await uploadFile('anna', 'public/anna/a.jpg')] });
  await db.doc('posts/vibe/comments/first').set(buildCommentDocument('vibe', 'bruno'));
  const lateEvent = await captureWriteEvent('posts/vibe/likes/bruno', (reference) =>
    reference.set(buildLikeDocument('vibe', 'bruno')),
  );
  await writeAndDeliverTwice(functions.onPostWritten, 'posts/vibe', (reference) =>
    reference.update({ status: 'deleted' }),
  );
  await functions.onLikeWritten.run(lateEvent);
  expect(await db.collection('posts').listDocuments()).toHaveLength(0);
  expect(objectStore.objects.size).toBe(0);
});
