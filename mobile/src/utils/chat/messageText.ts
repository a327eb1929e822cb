import { AppError, toCalendarDate, type ContentPreview } from '@cortile/domain';
import { i18n } from '../../locales/i18n';
import type { DeliveryFailure, OutgoingContent, ThreadMessage } from '../../types/chat';
import { formatDate, formatShortDate } from '../format';
import { getErrorMessage } from '../messages';

/** A message's text in the reader's language, or the name of its type when it has none. */
export function getPreviewText({ type, text, presetId, decision }: ContentPreview): string {
  if (presetId) return i18n.t(`chat.presets.${presetId}`);
  if (decision) return i18n.t(`chat.meeting.decisions.${decision}`);
  return text || i18n.t(`chat.types.${type}`);
}

/** The part of a message that its sender typed, if any. */
export function getTypedText(content: OutgoingContent): string | null {
  if (content.type === 'proposal') return content.place;
  return content.type === 'text' ? content.text : null;
}

export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

export function formatDay(timestamp: number): string {
  const date = new Date(timestamp);
  const today = new Date();
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (toCalendarDate(date) === toCalendarDate(today)) return i18n.t('chat.today');
  if (toCalendarDate(date) === toCalendarDate(yesterday)) return i18n.t('chat.yesterday');
  return formatShortDate(date);
}

/** A message shows its time once the server has it. */
export function formatMessageStatus({ status, createdAt }: ThreadMessage): string {
  const time = formatDate(createdAt, 'time');
  if (status === 'received') return time;
  const label = i18n.t(`chat.statuses.${status}`);
  return status === 'sent' || status === 'seen' ? `${time} · ${label}` : label;
}

export function getFailureMessage({ code, details }: DeliveryFailure): string {
  if (code === 'upload_failed') return i18n.t('chat.uploadFailed');
  return getErrorMessage(new AppError(code, 'The message was not delivered.', details));
}
