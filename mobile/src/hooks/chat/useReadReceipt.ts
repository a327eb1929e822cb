import type { Conversation } from '@cortile/domain';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { markConversationRead } from '../../services/chat/conversationService';
import { useUserId } from '../auth/useUserId';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOnline } from '../useIsOnline';

/** Marks the thread read up to `newestMessageId`, but only while the user can see it. */
export function useReadReceipt(conversation: Conversation, newestMessageId: string | undefined) {
  const hasUnread = conversation.unreadByIds.includes(useUserId());
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({
    mutationFn: (messageId: string) => markConversationRead(conversation.id, messageId),
    retry: 3,
    meta: { isSilent: true },
  });
  const shouldMarkRead = hasUnread && isAppActive && isFocused && isOnline;
  useEffect(() => {
    if (shouldMarkRead && newestMessageId) mutate(newestMessageId);
  }, [shouldMarkRead, newestMessageId, mutate]);
}
