/** A day without a time zone, as `YYYY-MM-DD`. Lexical order is chronological order. */
export type CalendarDate = string;

/** Uses the local parts of `date`: `toISOString` would shift local midnight to another day. */
export function toCalendarDate(date: Date): CalendarDate {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/** Returns local noon, which exists on every day whatever the daylight-saving rules. */
export function toLocalDate(calendarDate: CalendarDate): Date {
  const [year = NaN, month = NaN, day = NaN] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function isCalendarDate(text: string): boolean {
  return /^20\d\d-\d\d-\d\d$/.test(text) && toCalendarDate(toLocalDate(text)) === text;
}
