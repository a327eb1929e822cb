import type { Conversation } from '@cortile/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import {
  getOrCreateConversation,
  observeConversation,
  observeConversations,
  observeUnreadConversations,
} from '../../services/chat/conversationService';
import { useUserId } from '../auth/useUserId';
import { useLiveList, useLiveQuery } from '../useLiveQuery';

const CONVERSATIONS_KEY = ['conversations'];

export function useConversations() {
  const userId = useUserId();
  return useLiveList(CONVERSATIONS_KEY, (maxCount) => observeConversations(userId, maxCount));
}

export function useUnreadConversations() {
  return useLiveQuery(['unreadConversations'], observeUnreadConversations(useUserId()));
}

export function useUnreadConversationCount(): number {
  return useUnreadConversations().data?.length ?? 0;
}

/** Starts from the row that the Chats list already holds. */
export function useConversation(conversationId: string) {
  const query = useLiveQuery(['conversation', conversationId], observeConversation(conversationId));
  const rows = useQueryClient().getQueryData<Conversation[]>(CONVERSATIONS_KEY);
  if (query.data !== undefined) return query;
  return { ...query, data: rows?.find(({ id }) => id === conversationId) };
}

export function useOpenConversation() {
  const { mutate, isPending } = useMutation({
    mutationFn: getOrCreateConversation,
    onSuccess: (conversationId) => router.push(`/chats/${conversationId}`),
  });
  return { openConversation: mutate, isOpening: isPending };
}
