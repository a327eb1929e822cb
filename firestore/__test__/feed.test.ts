import { DAY_MS, MINUTE_MS } from '@cortile/domain';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { buildUser } from '../../dev/seed/accounts';
import {
  buildCommentDocument,
  buildLikeDocument,
  buildPostDocument,
} from '../../dev/seed/builders/post';
import {
  createComment,
  createLike,
  createPost,
  listComments,
  listMatches,
} from './support/postOperations';
import { ACTIVE_CALLERS, isAllowed, setUpRules } from './support/rulesHarness';

const { getDatabase, seedDocuments, listAllowedCallers } = setUpRules(() => ({
  'posts/vibe': buildPostDocument('owner'),
  'posts/hidden': buildPostDocument('owner', { status: 'hidden' }),
  'posts/deleted': buildPostDocument('owner', { status: 'deleted' }),
  'posts/flash': buildPostDocument('owner', { kind: 'flash' }),
  // The emulator freezes request.time when a client's stream opens, so this expired well before.
  'posts/expired': buildPostDocument('owner', {
    kind: 'flash',
    createdAt: Date.now() - 2 * DAY_MS,
  }),
  'posts/vibe/likes/owner': buildLikeDocument('vibe', 'owner'),
  'posts/vibe/comments/visible': buildCommentDocument('vibe', 'stranger'),
  'posts/vibe/comments/hidden': buildCommentDocument('vibe', 'stranger', { status: 'hidden' }),
}));

const listPosts = (db, ...filters) => listMatches(collection(db, 'posts'), ...filters);

test.each([
  ['posts/vibe', ACTIVE_CALLERS],
  ['posts/flash', ACTIVE_CALLERS],
  ['posts/hidden', ['owner']],
  ['posts/deleted', []],
  ['posts/expired', []],
  ['posts/vibe/comments/visible', ACTIVE_CALLERS],
  ['posts/vibe/comments/hidden', ['stranger']],
])('%s is readable by %j', async (path, expected) => {
  expect(await listAllowedCallers((db) => getDoc(doc(db, path)))).toEqual(expected);
});

test('a list must exclude hidden content and expired Flashes', async () => {
  const vibeFilters = { kind: 'vibe', status: 'visible' };
  expect(await listAllowedCallers((db) => listPosts(db, vibeFilters))).toEqual(ACTIVE_CALLERS);
  const db = getDatabase('stranger');
  const listFlashes = (bound) =>
    listPosts(db, { kind: 'flash', status: 'visible' }, where('expiresAt', '>', new Date(bound)));
  expect(await isAllowed(listFlashes(Date.now() - MINUTE_MS))).toBe(true);
  expect(await isAllowed(listFlashes(Date.now() - DAY_MS))).toBe(false);
  expect(await isAllowed(listPosts(db, { kind: 'flash', status: 'visible' }))).toBe(false);
  expect(await isAllowed(listPosts(db, { kind: 'vibe' }))).toBe(false);
  expect(await isAllowed(listPosts(db, { status: 'visible' }))).toBe(false);
  expect(await isAllowed(listComments(db, 'vibe'))).toBe(true);
  expect(await isAllowed(listComments(db, 'vibe', {}))).toBe(false);
});

test.each([
  ['creates a post', (db) => createPost(db, 'owner')],
  ['edits a post', (db) => updateDoc(doc(db, 'posts/vibe'), { text: 'Edited' })],
  ['deletes a Flash', (db) => updateDoc(doc(db, 'posts/flash'), { status: 'deleted' })],
  ['deletes a hidden post', (db) => updateDoc(doc(db, 'posts/hidden'), { status: 'deleted' })],
  ['likes', (db) => createLike(db, 'flash', 'owner')],
  ['unlikes', (db) => deleteDoc(doc(db, 'posts/vibe/likes/owner'))],
  ['comments', (db) => createComment(db, 'vibe', 'owner')],
  ['lists likes', (db) => listMatches(collectionGroup(db, 'likes'), { userId: 'owner' })],
])('only the active owner %s under their uid', async (_name, operation) => {
  expect(await listAllowedCallers(operation)).toEqual(['owner']);
});

test("a comment is deleted by its author, not by the post's", async () => {
  const deleteComment = (db) =>
    updateDoc(doc(db, 'posts/vibe/comments/visible'), { status: 'deleted' });
  expect(await listAllowedCallers(deleteComment)).toEqual(['stranger']);
});

test.each([
  ['owner', 'posts/vibe', { likeCount: 9 }],
  ['owner', 'posts/vibe', { commentCount: 9 }],
  ['owner', 'posts/vibe', { authorId: 'stranger' }],
  ['owner', 'posts/vibe', { status: 'deleted', photos: ['media://public/stranger/a.jpg'] }],
  ['owner', 'posts/flash', { expiresAt: null }],
  ['owner', 'posts/hidden', { status: 'visible' }],
  ['owner', 'posts/hidden', { text: 'Edited' }],
  ['stranger', 'posts/vibe/comments/hidden', { status: 'visible' }],
  ['stranger', 'posts/vibe/comments/visible', { text: 'Edited' }],
])('%s cannot update their %s with %j', async (caller, path, fields) => {
  expect(await isAllowed(updateDoc(doc(getDatabase(caller), path), fields))).toBe(false);
});

test.each([
  ['a Flash', (db) => createPost(db, 'owner', { kind: 'flash' })],
  ['a post with likes', (db) => createPost(db, 'owner', {}, { likeCount: 1 })],
  ['a backdated post', (db) => createPost(db, 'owner', {}, { createdAt: new Date(0) })],
  ['a post with an unknown field', (db) => createPost(db, 'owner', {}, { isPinned: true })],
  ['a like with another postId', (db) => createLike(db, 'vibe', 'owner', { postId: 'flash' })],
  ['a like of a missing post', (db) => createLike(db, 'missing', 'owner')],
])('a client cannot create %s', async (_name, operation) => {
  expect(await isAllowed(operation(getDatabase('owner')))).toBe(false);
});

test.each([
  ['hidden', {}],
  ['deleted', {}],
  ['expired', {}],
  ['vibe', { blockedIds: ['owner'] }],
  ['vibe', { blockedByIds: ['owner'] }],
])('post %s is closed to a user with %j', async (postId, fields) => {
  await seedDocuments({ 'users/stranger': buildUser({ id: 'stranger', ...fields }) });
  const db = getDatabase('stranger');
  const requests = [
    getDoc(doc(db, 'posts', postId)),
    listComments(db, postId),
    createLike(db, postId, 'stranger'),
    createComment(db, postId, 'stranger'),
  ];
  expect(await Promise.all(requests.map(isAllowed))).toEqual([false, false, false, false]);
});
