import {
  COMMENT_LENGTH,
  createTextSchema,
  getDefaultBoard,
  isValidPostContent,
} from '@cortile/domain';
import fc from 'fast-check';
import * as v from 'valibot';
import { buildUser } from '../../dev/seed/accounts';
import { buildPostContent, buildPostDocument } from '../../dev/seed/builders/post';
import { createComment, createPost } from './support/postOperations';
import { isAllowed, setUpRules } from './support/rulesHarness';

const { getDatabase } = setUpRules(() => ({
  'users/owner': buildUser({ id: 'owner', verified: true }),
  'boards/sapienza_general': getDefaultBoard('sapienza', 'general'),
  'posts/vibe': buildPostDocument('owner'),
}));

const TEXTS = [
  ...['', ' \n ', 'a', null, 7],
  ...[500, 501, 2000, 2001].map((length) => 'è'.repeat(length)),
  ...[250, 251, 1000, 1001].map((count) => '😀'.repeat(count)),
];
const PHOTO_LISTS = ['public/owner', 'hubs/owner/sapienza'].flatMap((directory) => [
  ...[0, 1, 4, 5].map((count) => Array(count).fill(`media://${directory}/a.jpg`)),
  [`media://${directory}/a.thumb.jpg`],
  [`media://${directory}/../a.jpg`],
  [`media://${directory.replace('owner', 'stranger')}/a.jpg`],
]);

test('rules and domain accept the same posts', async () => {
  const overrides = fc.record(
    {
      kind: fc.constantFrom('vibe', 'hub'),
      text: fc.constantFrom(...TEXTS),
      photos: fc.constantFrom(...PHOTO_LISTS, ['media://hubs/owner/unicas/a.jpg'], [7], null),
      board: fc.constantFrom(null, getDefaultBoard('sapienza', 'general')),
    },
    { requiredKeys: ['kind'] },
  );
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(overrides, async (fields) => {
      const content = buildPostContent('owner', fields);
      const expected = isValidPostContent(content, 'owner');
      outcomes.add(`${content.kind}/${expected}`);
      expect(await isAllowed(createPost(getDatabase('owner'), 'owner', content))).toBe(expected);
    }),
    { seed: 7, numRuns: 300 },
  );
  expect(outcomes.size).toBe(4);
});

test('rules and domain accept the same comments', async () => {
  const requests = TEXTS.map((text) =>
    createComment(getDatabase('owner'), 'vibe', 'owner', { text }),
  );
  expect(await Promise.all(requests.map(isAllowed))).toEqual(
    TEXTS.map((text) => v.is(createTextSchema(COMMENT_LENGTH), text)),
  );
});
