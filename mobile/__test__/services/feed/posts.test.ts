import { DAY_MS, getDefaultBoard, MINUTE_MS } from '@cortile/domain';
import {
  buildLikeDocument,
  buildPostContent,
  buildPostDocument,
} from '../../../../dev/seed/builders/post';
import {
  createComment,
  deleteComment,
  observeLatestComments,
} from '../../../src/services/feed/commentService';
import { observeFlashes } from '../../../src/services/feed/flashService';
import {
  fetchLikeCount,
  fetchLikedPostIds,
  saveLike,
} from '../../../src/services/feed/likeService';
import { fetchAuthorPostPage, fetchVibePage } from '../../../src/services/feed/postQueries';
import { deletePost, savePost } from '../../../src/services/feed/postWrites';
import {
  fetchBoard,
  fetchBoardPostPage,
  fetchHubPostPage,
  fetchStudyBoardPage,
  observeAnnouncements,
} from '../../../src/services/hub/hubQueries';
import { fetchProfile } from '../../../src/services/profile/profileService';
import { setUpServices } from '../support/servicesHarness';

const { callFunction, createUser, seedBulk, signInAs } = setUpServices();

const ANNOUNCEMENTS = getDefaultBoard('sapienza', 'announcements');

const getIds = (rows) => rows.map(({ id }) => id);
const fetchIds = async (pagePromise) => getIds((await pagePromise).rows);

function fetchFirstIds(subscribe) {
  let unsubscribe;
  return new Promise((next, error) => (unsubscribe = subscribe({ next, error })))
    .then(getIds)
    .finally(() => unsubscribe());
}

/** Each entry is older than the one before it. */
function seedPosts(posts) {
  const entries = Object.entries(posts);
  return seedBulk(entries.length, (index) => {
    const [id, { authorId = 'anna', ...fields }] = entries[index];
    return [
      `posts/${id}`,
      buildPostDocument(authorId, { createdAt: Date.now() - index * MINUTE_MS, ...fields }),
    ];
  });
}

beforeEach(async () => {
  await createUser('anna', { verified: true });
  signInAs('anna');
});

test.each([100, 10_000])(
  'a page of Vibes reads at most 65 documents among %d posts',
  async (count) => {
    // The worst case: every post has its own author, and the user has liked more than a page.
    await seedBulk(count, (index) => [
      `posts/${index}`,
      buildPostDocument(`author-${index}`, { createdAt: count - index }),
    ]);
    await seedBulk(100, (index) => [
      `posts/${index}/likes/anna`,
      buildLikeDocument(`${index}`, 'anna'),
    ]);
    await seedBulk(100, (index) => [`profiles/author-${index}`, { displayName: 'Author' }]);

    const { rows, nextCursor } = await fetchVibePage(null);
    const likedPostIds = await fetchLikedPostIds('anna', getIds(rows));
    const profiles = await Promise.all(rows.map(({ authorId }) => fetchProfile(authorId)));
    expect([rows.length, likedPostIds.length, profiles.length]).toEqual([20, 20, 20]);
    expect((await fetchIds(fetchVibePage(nextCursor)))[0]).toBe('20');
  },
);

test('repeating a post, like or comment write adds nothing', async () => {
  const comment = { id: 'comment', postId: 'vibe', authorId: 'anna', text: 'Ciao' };
  for (const text of ['First attempt', 'Second attempt']) {
    await savePost('vibe', 'anna', buildPostContent('anna', { text }));
    await saveLike('vibe', 'anna', true);
    await createComment(comment);
  }
  expect((await fetchVibePage(null)).rows).toMatchObject([{ text: 'Second attempt' }]);
  expect(await fetchLikeCount('vibe')).toBe(1);
  expect(await fetchFirstIds(observeLatestComments('vibe', 20))).toEqual(['comment']);

  await saveLike('vibe', 'anna', false);
  await deleteComment(comment);
  expect(await fetchLikeCount('vibe')).toBe(0);
  expect(await fetchFirstIds(observeLatestComments('vibe', 20))).toEqual([]);
  await deletePost('vibe');
  expect(await fetchIds(fetchVibePage(null))).toEqual([]);
});

test('the Flash query excludes what has expired by the corrected clock', async () => {
  await seedPosts({
    recent: { kind: 'flash' },
    older: { kind: 'flash', createdAt: Date.now() - DAY_MS / 2 },
    expired: { kind: 'flash', createdAt: Date.now() - DAY_MS },
    vibe: {},
  });
  expect(await fetchFirstIds(observeFlashes(0, 20))).toEqual(['recent', 'older']);
  expect(await fetchFirstIds(observeFlashes(DAY_MS / 2, 20))).toEqual(['recent']);
});

describe('with posts of every kind', () => {
  beforeEach(() =>
    seedPosts({
      vibe: {},
      hidden: { status: 'hidden' },
      flash: { kind: 'flash' },
      sapienza: { kind: 'hub' },
      unicas: { kind: 'hub', board: getDefaultBoard('unicas', 'general') },
      announcement: { authorId: 'elena', kind: 'hub', board: ANNOUNCEMENTS },
    }),
  );

  test.each([
    ['anna', 'anna', { verified: true }, ['vibe', 'hidden', 'sapienza']],
    ['anna', 'classmate', { verified: true }, ['vibe', 'sapienza']],
    ['anna', 'outsider', { verified: true, universityId: 'luiss' }, ['vibe']],
    ['anna', 'unverified', {}, ['vibe']],
    ['elena', 'elena', { role: 'moderator' }, ['announcement']],
  ])('the posts of %s, as %s sees them', async (authorId, readerId, fields, expected) => {
    const reader = await createUser(readerId, fields);
    signInAs(readerId);
    expect(await fetchIds(fetchAuthorPostPage(authorId, reader, null))).toEqual(expected);
  });

  test('the feed, the hub and a board each list their own posts', async () => {
    expect(await fetchIds(fetchVibePage(null))).toEqual(['vibe']);
    expect(await fetchIds(fetchHubPostPage('sapienza', null))).toEqual(['sapienza']);
    expect(await fetchIds(fetchBoardPostPage(ANNOUNCEMENTS, null))).toEqual(['announcement']);
    expect(await fetchFirstIds(observeAnnouncements('sapienza', 1))).toEqual(['announcement']);
  });
});

test('boards are found by word prefixes, whatever the case and accents', async () => {
  for (const name of ['Probabilità e statistica', 'Fisica statistica']) {
    await callFunction('getOrCreateBoard', 'anna', { name });
  }
  const findNames = async (text) =>
    (await fetchStudyBoardPage('sapienza', text, null)).rows.map(({ name }) => name);
  expect(await findNames('')).toEqual(['General', 'Fisica statistica', 'Probabilità e statistica']);
  expect(await findNames("PROBABILITA'")).toEqual(['Probabilità e statistica']);
  expect(await findNames('statis prob')).toEqual(['Probabilità e statistica']);
  expect(await findNames('generale')).toEqual(['General']);
  expect(await fetchBoard('unicas_general')).toBeNull();
});
