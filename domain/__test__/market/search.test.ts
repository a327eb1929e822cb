import fc from 'fast-check';
import { buildItemContent } from '../../../dev/seed/builders/item';
import { matchesItemSearchText, selectItemSearchToken, toItemFields } from '../../src';

test('the stored tokens hold the lookup token of every prefix of a title and course', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'abcdeÀèßİ中𠀀 ’-'),
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(text, text, fc.nat(40), (title, course, length) => {
      const item = toItemFields(
        buildItemContent('owner', { category: 'textbooks', title, course }),
      );
      const query = [course, title].map((field) => [...field].slice(0, length).join('')).join(' ');
      expect(matchesItemSearchText(item, query)).toBe(true);
      expect([null, ...item.searchTokens]).toContain(selectItemSearchToken(query));
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('tokens stay within the bounds of the rules when folding expands the text', () => {
  const title = Array.from({ length: 80 }, (_, index) => String.fromCharCode(0x3300 + index))
    .join('')
    .replace(/(...)./g, '$1 ');
  const course = [...title].reverse().join('');
  const { searchTokens } = toItemFields(buildItemContent('owner', { title, course }));
  expect(searchTokens).toHaveLength(250);
  expect(searchTokens.join('').length).toBeLessThanOrEqual(5000);
});
