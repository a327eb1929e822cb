import * as v from 'valibot';
import {
  calendarDateSchema,
  createTextInputSchema,
  encodeIssue,
  REQUIRED_ISSUE,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from '../common';
import { MAX_MEETING_LEAD_DAYS, MEETING_KINDS, MEETING_PLACE_LENGTH } from './meeting';
import type { MeetingTerms } from './meeting';

type TimeOfDay = { hours: number; minutes: number };

const TIME_PATTERN = /^(\d{1,2})(?:[:.,h ]?([0-5]\d))? ?(?:([ap])\.?m\.?)?$/i;
/** "5" and "5:30" more often mean the afternoon than what a 24-hour clock makes of them. */
const AMBIGUOUS_TIME_PATTERN = /^[1-7]([:.,h ]?[0-5]\d)?$/i;

function parseTimeOfDay(text: string): TimeOfDay | null {
  const [, hourText, minuteText = '0', meridiem] = TIME_PATTERN.exec(text) ?? [];
  const hours = Number(hourText);
  const minutes = Number(minuteText);
  if (!meridiem) return hours < 24 ? { hours, minutes } : null;
  if (hours < 1 || hours > 12) return null;
  return { hours: (hours % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0), minutes };
}

const timeInputSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(REQUIRED_ISSUE),
  v.check((text) => !AMBIGUOUS_TIME_PATTERN.test(text), encodeIssue('chat.meeting.ambiguousTime')),
  v.transform(parseTimeOfDay),
  v.object({ hours: v.number(), minutes: v.number() }, encodeIssue('chat.meeting.invalidTime')),
);

export function getMeetingDateRange(now: number): { min: CalendarDate; max: CalendarDate } {
  const lastDate = new Date(now);
  lastDate.setDate(lastDate.getDate() + MAX_MEETING_LEAD_DAYS);
  return { min: toCalendarDate(new Date(now)), max: toCalendarDate(lastDate) };
}

const fieldsSchema = v.object({
  kind: v.picklist(MEETING_KINDS),
  date: v.pipe(
    v.nullable(v.string()),
    calendarDateSchema,
    v.check(
      (date) => date <= getMeetingDateRange(Date.now()).max,
      encodeIssue('chat.meeting.tooFarAhead', { max: MAX_MEETING_LEAD_DAYS }),
    ),
  ),
  time: timeInputSchema,
  place: createTextInputSchema(MEETING_PLACE_LENGTH),
});

type Schedule = { date: CalendarDate; time: TimeOfDay };

function getStartTime({ date, time }: Schedule): number {
  return toLocalDate(date).setHours(time.hours, time.minutes);
}

/** Reads `date` and `time` in the device's time zone. */
export const meetingFormSchema = v.pipe(
  fieldsSchema,
  v.forward(
    v.partialCheck(
      [['date'], ['time']],
      (schedule) => getStartTime(schedule) > Date.now(),
      encodeIssue('chat.meeting.pastTime'),
    ),
    ['time'],
  ),
  v.forward(
    v.partialCheck(
      [['date'], ['time']],
      (schedule) => new Date(getStartTime(schedule)).getHours() === schedule.time.hours,
      encodeIssue('chat.meeting.skippedTime'),
    ),
    ['time'],
  ),
  v.transform(({ kind, place, ...schedule }): MeetingTerms => ({
    kind,
    startsAt: getStartTime(schedule),
    place,
  })),
);
