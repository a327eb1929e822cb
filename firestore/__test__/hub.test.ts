import { getDefaultBoard } from '@cortile/domain';
import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  setDoc,
  updateDoc,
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
import { isAllowed, setUpRules } from './support/rulesHarness';

const GENERAL = getDefaultBoard('sapienza', 'general');
const ANNOUNCEMENTS = getDefaultBoard('sapienza', 'announcements');
const OTHER_GENERAL = getDefaultBoard('unicas', 'general');
const HUB_FILTERS = { kind: 'hub', status: 'visible', universityId: 'sapienza' };

// `stranger` is verified at another university; `moderator` chose Sapienza and is not verified.
const { getDatabase, seedDocuments, listAllowedCallers } = setUpRules(() => ({
  'users/owner': buildUser({ id: 'owner', verified: true }),
  'users/stranger': buildUser({ id: 'stranger', verified: true, universityId: 'unicas' }),
  ...Object.fromEntries(
    [GENERAL, ANNOUNCEMENTS, OTHER_GENERAL].map((board) => [`boards/${board.id}`, board]),
  ),
  'posts/hub': buildPostDocument('owner', { kind: 'hub' }),
  'posts/hub/comments/first': buildCommentDocument('hub', 'owner'),
  'posts/hub/likes/owner': buildLikeDocument('hub', 'owner'),
  'posts/announcement': buildPostDocument('moderator', { kind: 'hub', board: ANNOUNCEMENTS }),
}));

const MEMBER_OPERATIONS = {
  'get a board': (db) => getDoc(doc(db, 'boards', GENERAL.id)),
  'list boards': (db) => listMatches(collection(db, 'boards'), { universityId: 'sapienza' }),
  'get a post': (db) => getDoc(doc(db, 'posts/hub')),
  'list posts': (db) => listMatches(collection(db, 'posts'), HUB_FILTERS),
  'get a comment': (db) => getDoc(doc(db, 'posts/hub/comments/first')),
  'list comments': (db) => listComments(db, 'hub'),
  'list likes': (db) => listMatches(collection(db, 'posts/hub/likes'), {}),
  like: (db, userId) => createLike(db, 'hub', userId),
  comment: (db, userId) => createComment(db, 'hub', userId),
  post: (db, userId) => createPost(db, userId, { kind: 'hub' }),
};

test.each(Object.entries(MEMBER_OPERATIONS))(
  'only a verified member can %s',
  async (_name, operation) => {
    expect(await listAllowedCallers(operation)).toEqual(['owner']);
  },
);

test.each([false, true])(
  'a user who changed university loses access (verified: %s)',
  async (verified) => {
    await seedDocuments({
      'users/owner': buildUser({ id: 'owner', universityId: 'unicas', verified }),
    });
    const requests = Object.values(MEMBER_OPERATIONS).map((operation) =>
      operation(getDatabase('owner'), 'owner'),
    );
    expect(await Promise.all(requests.map(isAllowed))).toEqual(requests.map(() => false));
  },
);

test('members and its author read an announcement', async () => {
  const getAnnouncement = (db) => getDoc(doc(db, 'posts/announcement'));
  expect(await listAllowedCallers(getAnnouncement)).toEqual(['owner', 'moderator']);
});

const postOnBoard = (board) => (db, userId) => createPost(db, userId, { kind: 'hub', board });

test.each([
  ['queries posts by group', (db) => listMatches(collectionGroup(db, 'posts'), HUB_FILTERS)],
  [
    'queries comments by group',
    (db) => listMatches(collectionGroup(db, 'comments'), { postId: 'hub', status: 'visible' }),
  ],
  ['queries likes by group', (db) => listMatches(collectionGroup(db, 'likes'), { postId: 'hub' })],
  ['writes an announcement', postOnBoard(ANNOUNCEMENTS)],
  ['posts on Announcements', postOnBoard({ ...ANNOUNCEMENTS, isAnnouncements: false })],
  ['flags a post as an announcement', postOnBoard({ ...GENERAL, isAnnouncements: true })],
  ["posts on another hub's board", postOnBoard({ ...OTHER_GENERAL, universityId: 'sapienza' })],
  ['writes a board', (db) => setDoc(doc(db, 'boards/new'), GENERAL)],
  [
    'sets verified',
    (db, userId) =>
      updateDoc(doc(db, 'users', userId), { verified: true, verifiedEmail: 'a@b.it' }),
  ],
])('no client %s', async (_name, operation) => {
  expect(await listAllowedCallers(operation)).toEqual([]);
});
