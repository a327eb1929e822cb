import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUnreadNotifications } from '../../hooks/notifications/useInbox';
import { IconButton } from '../ui/IconButton';

export function NotificationBell() {
  const { t } = useTranslation();
  const count = useUnreadNotifications().data?.length ?? 0;
  const label = t('notifications.title');
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('tabs.withUnread', { label, count }) : label}
      badgeCount={count}
      onPress={() => router.push('/notifications')}
    />
  );
}
