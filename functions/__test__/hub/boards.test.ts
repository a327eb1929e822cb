import { getOutcome, setUpFunctions } from '../support/functionsHarness';

const { callFunction, createUser, getData, uploadFile } = setUpFunctions();

const getBoardId = async (name, userId = 'member') =>
  (await callFunction('getOrCreateBoard', userId, { name })).boardId;

beforeEach(() =>
  Promise.all([
    createUser('member', { verified: true }),
    createUser('outsider', { verified: true, universityId: 'unicas' }),
    createUser('unverified'),
    createUser('moderator', { role: 'moderator', universityId: null }),
  ]),
);

test('names that differ by case, accent, spacing or punctuation share one board', async () => {
  const boardId = await getBoardId('Probabilità 1');
  for (const name of [' probabilita  1', "PROBABILITA' 1", 'Probabilita\u03001']) {
    expect(await getBoardId(name)).toBe(boardId);
  }
  expect(await getData(`boards/${boardId}`)).toMatchObject({
    name: 'Probabilità 1',
    universityId: 'sapienza',
  });
  expect(await getBoardId('Probabilità 1', 'outsider')).not.toBe(boardId);
  expect(await getBoardId('C++')).not.toBe(await getBoardId('C#'));
  expect(await getBoardId('GENERALE')).toBe('sapienza_general');
  expect(await getBoardId('announcements')).toBe('sapienza_announcements');
  expect((await getData('boards/sapienza_announcements')).isAnnouncements).toBe(true);
});

test('a board needs a verified caller and a valid name', async () => {
  expect(await getOutcome(getBoardId('Fisica', 'unverified'))).toBe('not_allowed');
  expect(await getOutcome(getBoardId('???'))).toBe('invalid_input');
  expect(await getOutcome(getBoardId('a'.repeat(61)))).toBe('invalid_input');
});

test('only a moderator posts an announcement, to any university', async () => {
  const postAnnouncement = (userId, universityId) =>
    getOutcome(
      callFunction('createAnnouncement', userId, {
        postId: 'news',
        universityId,
        text: 'Library closed',
      }),
    );
  expect(await postAnnouncement('member', 'sapienza')).toBe('not_allowed');
  expect(await postAnnouncement('moderator', 'unknown')).toBe('invalid_input');
  expect(await postAnnouncement('moderator', 'unicas')).toBe('ok');
  expect(await getData('posts/news')).toMatchObject({
    kind: 'hub',
    boardId: 'unicas_announcements',
    isAnnouncement: true,
  });
});

test.each([
  ['member', 'ok'],
  ['outsider', 'not_allowed'],
  ['unverified', 'not_allowed'],
])('fetching hub media as %s is %s', async (userId, expected) => {
  const urls = [await uploadFile('member', 'hubs/member/sapienza/a.jpg')];
  expect(await getOutcome(callFunction('getMediaDownloadUrls', userId, { urls }))).toBe(expected);
});
