import type { Message } from '@cortile/domain';
import type { Page, PageCursor } from '../../types/data';

/** Consecutive messages, newest first. `nextCursor` leads to older ones. */
export type MessageHistory = Page<Message>;

/**
 * Keeps the messages that have left the listener's window. When `recent` does not overlap `history`,
 * messages may lie between the two, so the history is dropped and paging fetches it again.
 */
export function mergeRecentPage(
  history: MessageHistory | undefined,
  recent: MessageHistory,
): MessageHistory {
  const oldestId = recent.rows.at(-1)?.id;
  const overlapIndex = history?.rows.findIndex(({ id }) => id === oldestId) ?? -1;
  if (!history || overlapIndex < 0) return recent;
  return { ...history, rows: [...recent.rows, ...history.rows.slice(overlapIndex + 1)] };
}

/** Ignores a page whose `cursor` belongs to a history that was dropped during the fetch. */
export function appendOlderPage(
  history: MessageHistory | undefined,
  cursor: PageCursor,
  older: MessageHistory,
): MessageHistory | undefined {
  if (history?.nextCursor !== cursor) return history;
  return { ...older, rows: [...history.rows, ...older.rows] };
}
