import { HOUR_MS, MINUTE_MS } from '@cortile/domain';
import type { CalendarEvent, Conversation, Meeting, Profile } from '@cortile/domain';
import { i18n } from '../../locales/i18n';
import type { ScheduledNotification } from '../../types/scheduledNotification';
import { formatDate } from '../format';
import { getActorName, THREAD_PATH_PREFIX } from '../notifications/notificationContent';

const EVENT_DURATION_MS = 30 * MINUTE_MS;
const REMINDER_LEAD_MS = HOUR_MS;

export function formatMeetingTime(startsAt: number): string {
  return `${formatDate(startsAt, 'weekdayDayMonth')}, ${formatDate(startsAt, 'time')}`;
}

export function formatMeetingSummary({ kind, startsAt }: Pick<Meeting, 'kind' | 'startsAt'>) {
  return `${i18n.t(`chat.meeting.kinds.${kind}`)} · ${formatMeetingTime(startsAt)}`;
}

function appendContextTitle(text: string, { context }: Conversation): string {
  return context ? `${text} · ${context.title}` : text;
}

export function buildCalendarEvent(
  conversation: Conversation,
  { proposalId, kind, startsAt, place }: Meeting,
  otherMember: Profile | null | undefined,
): CalendarEvent {
  const title = `${i18n.t(`chat.meeting.kinds.${kind}`)} · ${getActorName(otherMember)}`;
  return {
    id: `${conversation.id}_${proposalId}`,
    title: appendContextTitle(title, conversation),
    location: place,
    startsAt,
    endsAt: startsAt + EVENT_DURATION_MS,
  };
}

export function buildReminder(
  conversation: Conversation,
  meeting: Meeting,
  userId: string,
): ScheduledNotification {
  return {
    id: `meeting/${conversation.id}/${meeting.proposalId}`,
    category: 'messages',
    title: formatMeetingSummary(meeting),
    body: appendContextTitle(meeting.place, conversation),
    target: { userId, path: THREAD_PATH_PREFIX + conversation.id },
    displayAt: meeting.startsAt - REMINDER_LEAD_MS,
  };
}
