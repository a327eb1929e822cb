import { buildCalendarFile } from '../../src';

const EVENT = {
  id: 'meeting',
  title: 'Viewing',
  location: 'Via Roma 1',
  startsAt: Date.parse('2027-09-01T17:30:00+02:00'),
  endsAt: Date.parse('2027-09-01T18:00:00+02:00'),
};

const listLines = (fields) => buildCalendarFile({ ...EVENT, ...fields }, 0).split('\r\n');

test('writes the times in UTC', () => {
  expect(listLines({})).toEqual(
    expect.arrayContaining(['DTSTART:20270901T153000Z', 'DTEND:20270901T160000Z']),
  );
});

test.each([
  ['<img src=x> {{name}} $t(a) $&', '<img src=x> {{name}} $t(a) $&'],
  ['a\r\nEND:VEVENT\rb\nc', String.raw`a\nEND:VEVENT\nb\nc`],
  [String.raw`a, b; c\n`, String.raw`a\, b\; c\\n`],
  ['a\0b', 'a b'],
])('keeps %j inside its property', (text, expected) => {
  const lines = listLines({ title: text, location: text });
  expect(lines).toHaveLength(listLines({}).length);
  expect(lines).toEqual(expect.arrayContaining([`SUMMARY:${expected}`, `LOCATION:${expected}`]));
});

test('folds lines at 75 bytes without splitting a character', () => {
  const location = 'Università 🏠 '.repeat(14);
  const encodedLines = listLines({ location }).map((line) => Buffer.from(line));
  expect(Math.max(...encodedLines.map(({ length }) => length))).toBeLessThanOrEqual(75);
  expect(encodedLines.join('\r\n').replaceAll('\r\n ', '')).toContain(`LOCATION:${location}\r\n`);
});
