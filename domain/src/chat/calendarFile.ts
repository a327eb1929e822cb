export type CalendarEvent = {
  id: string;
  title: string;
  location: string;
  startsAt: number;
  endsAt: number;
};

const MAX_LINE_BYTES = 75;

function formatUtcTime(timestamp: number): string {
  return new Date(timestamp).toISOString().replace(/[-:]|\.\d+/g, '');
}

/** RFC 5545, 3.3.11. A TEXT value has no escape for control characters other than a line break. */
function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n\u2028\u2029]/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');
}

/** RFC 5545, 3.1. The limit is in UTF-8 bytes, and a fold must not split a character. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    const { length } = encoder.encode(character);
    if (byteCount + length > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += length;
  }
  return foldedLine;
}

/** An iCalendar file with one event. Its times are in UTC, which a calendar converts. */
export function buildCalendarFile(event: CalendarEvent, now: number): string {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Cortile//Meetings//EN',
    'BEGIN:VEVENT',
    `UID:${event.id}@cortile`,
    `DTSTAMP:${formatUtcTime(now)}`,
    `DTSTART:${formatUtcTime(event.startsAt)}`,
    `DTEND:${formatUtcTime(event.endsAt)}`,
    `SUMMARY:${escapeText(event.title)}`,
    `LOCATION:${escapeText(event.location)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}
