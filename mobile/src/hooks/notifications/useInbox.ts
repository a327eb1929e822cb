import type { InboxNotification } from '@cortile/domain';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  markAllNotificationsRead,
  markNotificationsRead,
  observeNotifications,
  observeUnreadNotifications,
} from '../../services/notifications/inboxService';
import type { QueryState } from '../../types/data';
import { useUserId } from '../auth/useUserId';
import { useLiveList, useLiveQuery } from '../useLiveQuery';
import { useVisibilityFilter } from '../useVisibilityFilter';

function useVisibleNotifications<Query extends QueryState<InboxNotification[]>>(query: Query) {
  const isVisible = useVisibilityFilter();
  return { ...query, data: useMemo(() => query.data?.filter(isVisible), [query.data, isVisible]) };
}

export function useNotifications() {
  const userId = useUserId();
  return useVisibleNotifications(
    useLiveList(['notifications'], (maxCount) => observeNotifications(userId, maxCount)),
  );
}

export function useUnreadNotifications() {
  return useVisibleNotifications(
    useLiveQuery(['unreadNotifications'], observeUnreadNotifications(useUserId())),
  );
}

/** A failure is silent: the entry stays unread, and its target opens regardless. */
export function useMarkNotificationsRead() {
  const userId = useUserId();
  return useMutation({
    mutationFn: (notifications: InboxNotification[]) =>
      markNotificationsRead(userId, notifications),
    meta: { isSilent: true },
  }).mutate;
}

export function useMarkAllNotificationsRead() {
  const userId = useUserId();
  return useMutation({ mutationFn: () => markAllNotificationsRead(userId) });
}
