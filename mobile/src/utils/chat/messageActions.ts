import type { ThreadMessage } from '../../types/chat';
import { getTypedText } from './messageText';

export type MessageActionName = 'copy' | 'report' | 'retry' | 'discard';

/** The entries of a message's menu. A message without any has no menu. */
export function listActionNames({ content, status }: ThreadMessage): MessageActionName[] {
  const names: MessageActionName[] = [];
  const isTombstone = content.type === 'hidden' || content.type === 'removed';
  if (getTypedText(content)) names.push('copy');
  if (status === 'received' && !isTombstone) names.push('report');
  if (status === 'failed') names.push('retry', 'discard');
  if (status === 'sending' || status === 'waiting') names.push('discard');
  return names;
}
