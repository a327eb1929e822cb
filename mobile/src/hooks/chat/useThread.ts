import { getOtherMemberId, type Conversation } from '@cortile/domain';
import { useEffect, useMemo, useState } from 'react';
import type { ThreadRow } from '../../types/chat';
import type { ListState } from '../../types/data';
import { buildThreadRows } from '../../utils/chat/threadRows';
import { useUserId } from '../auth/useUserId';
import { useMessages } from './useMessages';
import { useOutbox, useOutboxEntries } from './useOutbox';
import { useReadReceipt } from './useReadReceipt';

/** The rows of an open thread, oldest first. Marks what it shows as read. */
export function useThread(conversation: Conversation): ListState<ThreadRow> {
  const userId = useUserId();
  const outbox = useOutbox();
  const entries = useOutboxEntries(conversation.id);
  const { data: messages, isLive, ...list } = useMessages(conversation.id);
  useReadReceipt(conversation, isLive ? messages?.[0]?.id : undefined);

  // A sent entry stays until the listener has it, or its bubble would vanish in between. One sent
  // before the listener started may be older than the listener's window, and never arrive.
  const [previouslySentIds] = useState(() =>
    entries.filter(({ status }) => status === 'sent').map(({ clientId }) => clientId),
  );
  useEffect(() => {
    if (!isLive || !messages) return;
    outbox.removeMessages([...previouslySentIds, ...messages.map(({ id }) => id)]);
  }, [isLive, messages, outbox, previouslySentIds]);

  const otherMemberReadAt = conversation.lastReadAt[getOtherMemberId(conversation, userId)] ?? 0;
  const rows = useMemo(
    () => buildThreadRows(messages ?? [], entries, { userId, otherMemberReadAt }),
    [messages, entries, userId, otherMemberReadAt],
  );
  return { ...list, data: messages || rows.length > 0 ? rows : undefined };
}
