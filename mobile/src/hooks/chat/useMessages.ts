import type { Conversation } from '@cortile/domain';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { markConversationRead } from '../../services/chat/conversationService';
import { observeMessages, sendMessage } from '../../services/chat/messageService';
import { useUserId } from '../auth/useUserId';
import { useIsOnline } from '../useIsOnline';
import { useLiveList } from '../useLiveQuery';

export function useMessages(conversationId: string) {
  return useLiveList(['messages', conversationId], (maxCount) =>
    observeMessages(conversationId, maxCount),
  );
}

export function useSendMessage(conversationId: string) {
  const senderId = useUserId();
  // Resending the text of a failed attempt reuses its clientId, in case that attempt was stored.
  const lastAttempt = useRef<{ text: string; clientId: string }>(null);
  return useMutation({
    async mutationFn(text: string) {
      if (lastAttempt.current?.text !== text)
        lastAttempt.current = { text, clientId: randomUUID() };
      await sendMessage({ ...lastAttempt.current, conversationId, senderId, type: 'text' });
      lastAttempt.current = null;
    },
  });
}

export function useReadReceipt({ id, lastMessage, unreadByIds }: Conversation): void {
  const hasUnread = unreadByIds.includes(useUserId());
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const lastMessageId = lastMessage?.id;
  const { mutate } = useMutation({
    mutationFn: (messageId: string) => markConversationRead(id, messageId),
    meta: { isSilent: true },
  });
  useEffect(() => {
    if (hasUnread && isFocused && isOnline && lastMessageId) mutate(lastMessageId);
  }, [hasUnread, isFocused, isOnline, lastMessageId, mutate]);
}
