import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import {
  getOrCreateConversation,
  observeConversation,
  observeConversations,
  observeUnreadConversations,
} from '../../services/chat/conversationService';
import { useUserId } from '../auth/useUserId';
import { useLiveList, useLiveQuery } from '../useLiveQuery';

export function useConversations() {
  const userId = useUserId();
  return useLiveList(['conversations'], (maxCount) => observeConversations(userId, maxCount));
}

export function useUnreadConversations() {
  return useLiveQuery(['unreadConversations'], observeUnreadConversations(useUserId()));
}

export function useUnreadConversationCount(): number {
  return useUnreadConversations().data?.length ?? 0;
}

export function useConversation(conversationId: string) {
  return useLiveQuery(['conversation', conversationId], observeConversation(conversationId));
}

export function useOpenConversation() {
  const { mutate, isPending } = useMutation({
    mutationFn: getOrCreateConversation,
    onSuccess: (conversationId) => router.push(`/chats/${conversationId}`),
  });
  return { openConversation: mutate, isOpening: isPending };
}
