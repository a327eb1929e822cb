import { execFileSync } from 'node:child_process';
import { encodeIssue } from '../../src';

const SCRIPT = `
  const { safeParse } = require('valibot');
  const { meetingFormSchema } = require('../../src/chat/meetingForm');
  Date.now = () => Date.parse(process.argv[1]);
  const results = process.argv.slice(3).map((time) => {
    const values = { kind: 'viewing', date: process.argv[2], time, place: 'Via Roma 1' };
    const { issues, output } = safeParse(meetingFormSchema, values);
    return issues ? issues[0].message : new Date(output.startsAt);
  });
  console.log(JSON.stringify(results));
`;

/** Runs in a child process, because Jest's copy of `process.env` cannot change the time zone. */
function parseTimesInRome(today, date, times) {
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', SCRIPT, today, date, ...times],
    { cwd: __dirname, encoding: 'utf8', env: { ...process.env, TZ: 'Europe/Rome' } },
  );
  return JSON.parse(output);
}

test('the hour that daylight saving time skips is refused, and its neighbours are exact', () => {
  expect(parseTimesInRome('2027-03-10', '2027-03-28', ['01:59', '02:30', '03:00'])).toEqual([
    '2027-03-28T00:59:00.000Z',
    encodeIssue('chat.meeting.skippedTime'),
    '2027-03-28T01:00:00.000Z',
  ]);
});

test('the hour that repeats means its first occurrence, and later ones use winter time', () => {
  expect(parseTimesInRome('2027-10-10', '2027-10-31', ['02:30', '17:00'])).toEqual([
    '2027-10-31T00:30:00.000Z',
    '2027-10-31T16:00:00.000Z',
  ]);
});
