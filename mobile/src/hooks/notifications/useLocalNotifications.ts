import type { InboxNotification } from '@cortile/domain';
import { router, usePathname } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { requestNotificationPermissionOnce } from '../../services/notifications/permissionPrompt';
import {
  setPressedTarget,
  usePressedTargetStore,
} from '../../stores/notifications/pressedTargetStore';
import {
  getNotificationPath,
  THREAD_PATH_PREFIX,
  toInboxAlert,
  toMessageAlert,
} from '../../utils/notifications/notificationContent';
import { useUserId } from '../auth/useUserId';
import { useUnreadConversations } from '../chat/useConversations';
import { useMarkNotificationsRead, useUnreadNotifications } from './useInbox';
import { useUnreadAlerts } from './useUnreadAlerts';
import { useVisiblePath } from './useVisiblePath';

/** The stored cache is not a server answer: it would make everything since then an arrival. */
function getLiveData<Value>({ data, isLive }: { data: Value; isLive: boolean }) {
  return isLive ? data : undefined;
}

function usePressNavigation(): void {
  const userId = useUserId();
  const pathname = usePathname();
  const target = usePressedTargetStore((state) => state.target);
  useEffect(() => {
    if (!target) return;
    setPressedTarget(null);
    if (target.userId === userId && target.path !== pathname) router.push(target.path);
  }, [target, userId, pathname]);
}

/** However the user reached a target, its entries count as read and cause no e-mail. */
function useReadOnView(unread: InboxNotification[] | undefined, visiblePath: string | null): void {
  const markRead = useMarkNotificationsRead();
  useEffect(() => {
    const viewed = unread?.filter((entry) => getNotificationPath(entry) === visiblePath);
    if (viewed?.length) markRead(viewed);
  }, [unread, visiblePath, markRead]);
}

/** The first chat is the first time that the user waits for an answer. */
function usePermissionPrompt(visiblePath: string | null): void {
  const isThreadVisible = visiblePath?.startsWith(THREAD_PATH_PREFIX);
  useEffect(() => {
    if (isThreadVisible) void requestNotificationPermissionOnce();
  }, [isThreadVisible]);
}

export function useLocalNotifications(): void {
  const visiblePath = useVisiblePath();
  const conversations = getLiveData(useUnreadConversations());
  const notifications = getLiveData(useUnreadNotifications());
  const messageAlerts = useMemo(() => conversations?.map(toMessageAlert), [conversations]);
  const inboxAlerts = useMemo(() => notifications?.map(toInboxAlert), [notifications]);

  useUnreadAlerts(messageAlerts, visiblePath);
  useUnreadAlerts(inboxAlerts, visiblePath);
  useReadOnView(notifications, visiblePath);
  usePermissionPrompt(visiblePath);
  usePressNavigation();
}
