import type { InboxNotification } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { PermissionNotice } from '../../components/notifications/PermissionNotice';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadNotifications,
} from '../../hooks/notifications/useInbox';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useIsOnline } from '../../hooks/useIsOnline';

function renderNotification(notification: InboxNotification) {
  return <NotificationRow notification={notification} />;
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const notifications = useNotifications();
  const hasUnread = !!useUnreadNotifications().data?.length;
  const markAllRead = useMarkAllNotificationsRead();
  const { isGranted, isRefused, requestPermission } = useNotificationPermission();
  const actions = hasUnread && (
    <IconButton
      icon="checkmark-done-outline"
      label={t('notifications.markAllRead')}
      disabled={!isOnline || markAllRead.isPending}
      onPress={() => markAllRead.mutate()}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('notifications.title')} actions={actions} />}>
      <PagedList
        list={notifications}
        renderRow={renderNotification}
        rowHeight={88}
        header={
          isGranted === false ? (
            <PermissionNotice isRefused={isRefused} onRequest={requestPermission} />
          ) : undefined
        }
        emptyState={{
          icon: 'notifications-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
          action: {
            label: t('notifications.openSettings'),
            onPress: () => router.push('/settings/notifications'),
          },
        }}
      />
    </Screen>
  );
}
