import { toCalendarDate, type Message } from '@cortile/domain';
import type { OutboxEntry, ThreadMessage, ThreadRow } from '../../types/chat';
import { addMeetingStatuses } from './meetingStatuses';

type Viewer = { userId: string; otherMemberReadAt: number };

function convertMessage(message: Message, viewer: Viewer): ThreadMessage {
  const { id, conversationId, senderId, createdAt } = message;
  const ownStatus = createdAt <= viewer.otherMemberReadAt ? 'seen' : 'sent';
  const status = senderId === viewer.userId ? ownStatus : 'received';
  return { id, conversationId, senderId, createdAt, content: message, status };
}

function convertEntries(entries: readonly OutboxEntry[]): ThreadMessage[] {
  const failedIndex = entries.findIndex(({ status }) => status === 'failed');
  return entries.map((entry, index) => ({
    ...entry,
    id: entry.clientId,
    createdAt: entry.queuedAt,
    status: failedIndex >= 0 && index > failedIndex ? 'waiting' : entry.status,
  }));
}

/**
 * Returns rows oldest first, from `messages` newest first. Outbox entries always follow the stored
 * messages, whatever the device's clock says.
 */
export function buildThreadRows(
  messages: readonly Message[],
  entries: readonly OutboxEntry[],
  viewer: Viewer,
): ThreadRow[] {
  const storedIds = new Set(messages.map(({ id }) => id));
  let latestDay = '';
  return addMeetingStatuses([
    ...messages.map((message) => convertMessage(message, viewer)).reverse(),
    ...convertEntries(entries.filter(({ clientId }) => !storedIds.has(clientId))),
  ]).map((message) => {
    const day = toCalendarDate(new Date(message.createdAt));
    const startsDay = day > latestDay;
    if (startsDay) latestDay = day;
    return { ...message, startsDay };
  });
}
