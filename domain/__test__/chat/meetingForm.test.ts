import * as v from 'valibot';
import { encodeIssue, meetingFormSchema } from '../../src';

const VALUES = { kind: 'viewing', date: '2027-03-12', time: '17:30', place: '  Via  Roma 1 ' };

const parseForm = (fields) => v.safeParse(meetingFormSchema, { ...VALUES, ...fields });

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) }));
afterAll(() => jest.useRealTimers());

test.each([
  ...['17:30', '17.30', '17,30', '1730', ' 17 30 ', '5:30 PM', '5.30p.m.'].map((text) => [
    text,
    17,
    30,
  ]),
  ['17', 17, 0],
  ['9', 9, 0],
  ['930', 9, 30],
  ['05:30', 5, 30],
  ['12am', 0, 0],
  ['12 pm', 12, 0],
])('reads the time "%s" as %i h %i min on the device’s clock', (time, hours, minutes) => {
  expect(parseForm({ time }).output).toEqual({
    kind: 'viewing',
    startsAt: new Date(2027, 2, 12, hours, minutes).getTime(),
    place: 'Via Roma 1',
  });
});

test.each([
  ...['5', '5:30'].map((time) => [{ time }, 'time', encodeIssue('chat.meeting.ambiguousTime')]),
  ...['25', '17:60', '17:5', '13pm', 'soon'].map((time) => [
    { time },
    'time',
    encodeIssue('chat.meeting.invalidTime'),
  ]),
  [{ date: '2027-03-10', time: '11:59' }, 'time', encodeIssue('chat.meeting.pastTime')],
  [{ date: '2027-09-07' }, 'date', encodeIssue('chat.meeting.tooFarAhead', { max: 180 })],
  [{ date: null }, 'date', encodeIssue('validation.required')],
  [{ time: '' }, 'time', encodeIssue('validation.required')],
  [{ place: ' ' }, 'place', encodeIssue('validation.required')],
])('refuses %j with one issue on %s', (fields, name, expectedIssue) => {
  expect(v.flatten(parseForm(fields).issues).nested).toEqual({ [name]: [expectedIssue] });
});
