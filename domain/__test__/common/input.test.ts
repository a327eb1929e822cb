import fc from 'fast-check';
import * as v from 'valibot';
import {
  codeSchema,
  emailSchema,
  isCalendarDate,
  matchesSearchQuery,
  normalizeEmail,
  normalizeText,
  parseEuroCents,
  truncateText,
} from '../../src';

describe('parseEuroCents', () => {
  test.each([
    ['12,50', 1250],
    ['12.50', 1250],
    ['19,99', 1999],
    ['1.200', 120000],
    ['1.200,50', 120050],
    ['1,200.50', 120050],
    ['1\u00a0200', 120000],
    ['€ 30', 3000],
    [' 30 € ', 3000],
    ['30 Euro', 3000],
    ['12,5', 1250],
    [',50', 50],
    ['12,', 1200],
    ['0', 0],
  ])('parses %j to %d', (text, expected) => {
    expect(parseEuroCents(text)).toBe(expected);
  });

  test.each(['12,5,0', '', '€', '-5', '1e3', '1.200.50', '0.500', '12.3456', '4 50', 'trenta'])(
    'rejects %j',
    (text) => {
      expect(parseEuroCents(text)).toBeNull();
    },
  );

  test.each(['it-IT', 'en-GB'])('inverts the currency format of %s', (locale) => {
    const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
    fc.assert(
      fc.property(fc.nat(10_000_000), (cents) => {
        expect(parseEuroCents(formatter.format(cents / 100))).toBe(cents);
      }),
      { seed: 1 },
    );
  });
});

describe('e-mail addresses', () => {
  test('ignores case and surrounding spaces', () => {
    expect(normalizeEmail(' Test.User@Example.COM ')).toBe('test.user@example.com');
  });

  test.each([
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b@example.com',
    'Name <a@example.com>',
    'a@example',
    `${'a'.repeat(250)}@example.com`,
  ])('rejects %j', (text) => {
    expect(v.is(emailSchema, text)).toBe(false);
  });
});

test('accepts a pasted code with separators', () => {
  expect(v.parse(codeSchema, ' 012 345\n')).toBe('012345');
  expect(v.is(codeSchema, '12345')).toBe(false);
});

describe('matchesSearchQuery', () => {
  const title = 'Probabilità e statistica per l’ingegneria';

  test.each(['probabilita', "PROBABILITA'", "l'ingegneria", 'stat prob', ''])(
    'matches %j',
    (query) => {
      expect(matchesSearchQuery(title, query)).toBe(true);
    },
  );

  test.each(['fisica', 'stat fisica', 'abilita'])('does not match %j', (query) => {
    expect(matchesSearchQuery(title, query)).toBe(false);
  });
});

test('normalizeText composes accents and collapses spaces but keeps line breaks', () => {
  expect(normalizeText('  Citta\u0300 \t studi\r\n2 ')).toBe('Città studi\n2');
});

test('truncateText does not split a surrogate pair', () => {
  expect(truncateText('a😀', 2)).toBe('a');
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-9-1', false],
])('isCalendarDate(%j) is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});
