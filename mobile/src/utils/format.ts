import { toCalendarDate, toLocalDate, type CalendarDate } from '@cortile/domain';
import { i18n } from '../locales/i18n';

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  time: { hour: '2-digit', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Constructing an Intl formatter costs far more than using one, and lists format every row.
const formatters = new Map<string, unknown>();

function getFormatter<Formatter>(name: string, createFormatter: (locale: string) => Formatter) {
  const locale = i18n.language === 'it' ? 'it-IT' : 'en-GB';
  const key = `${locale}/${name}`;
  if (!formatters.has(key)) formatters.set(key, createFormatter(locale));
  return formatters.get(key) as Formatter;
}

/** Shows cents only when the amount has some. */
export function formatCents(cents: number): string {
  const digitCount = cents % 100 === 0 ? 0 : 2;
  const options = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
  return getFormatter(
    `currency${digitCount}`,
    (locale) => new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR', ...options }),
  ).format(cents / 100);
}

export function formatEuros(euros: number): string {
  return formatCents(Math.round(euros * 100));
}

export function formatDate(date: Date | number, style: DateStyle): string {
  return getFormatter(
    style,
    (locale) => new Intl.DateTimeFormat(locale, DATE_STYLES[style]),
  ).format(date);
}

export function formatCalendarDate(date: CalendarDate, style: DateStyle = 'dayMonthYear'): string {
  return formatDate(toLocalDate(date), style);
}

/** Omits the year when it is the current one. */
export function formatShortDate(date: Date): string {
  return formatDate(
    date,
    date.getFullYear() === new Date().getFullYear() ? 'dayMonth' : 'dayMonthYear',
  );
}

/** The time of day for today, and the date for anything earlier. */
export function formatTimestamp(timestamp: number): string {
  const date = new Date(timestamp);
  const isToday = toCalendarDate(date) === toCalendarDate(new Date());
  return isToday ? formatDate(date, 'time') : formatShortDate(date);
}
