import type { Message } from '@cortile/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchOlderMessages, observeRecentMessages } from '../../services/chat/messageService';
import type { ListState, PageCursor } from '../../types/data';
import {
  appendOlderPage,
  mergeRecentPage,
  type MessageHistory,
} from '../../utils/chat/messageHistory';
import { useIsOnline } from '../useIsOnline';
import { useLiveQuery } from '../useLiveQuery';

/** Stored messages, newest first. Only the recent ones are live and persisted. */
export function useMessages(conversationId: string): ListState<Message> & { isLive: boolean } {
  const isOnline = useIsOnline();
  const [history, setHistory] = useState<MessageHistory>();
  const recent = useLiveQuery<Message[]>(['messages', conversationId], (observer) =>
    observeRecentMessages(conversationId)({
      ...observer,
      next(page) {
        setHistory((current) => mergeRecentPage(current, page));
        observer.next(page.rows);
      },
    }),
  );
  const older = useMutation({
    mutationFn: (cursor: PageCursor) => fetchOlderMessages(conversationId, cursor),
    onSuccess: (page, cursor) => setHistory((current) => appendOlderPage(current, cursor, page)),
  });
  const cursor = isOnline ? history?.nextCursor : null;
  return {
    ...recent,
    data: history?.rows ?? recent.data,
    hasNextPage: !!cursor,
    isFetchingNextPage: older.isPending,
    fetchNextPage() {
      if (cursor && !older.isPending) older.mutate(cursor);
    },
  };
}
