import {
  HOUR_MS,
  MINUTE_MS,
  NOTIFICATION_CATEGORIES,
  REMINDER_DELAY_MS,
  REMINDER_INTERVAL_MS,
} from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { NotificationSwitch } from '../../components/notifications/NotificationSwitch';
import { PermissionNotice } from '../../components/notifications/PermissionNotice';
import { AppText } from '../../components/ui/AppText';
import { Column } from '../../components/ui/Flex';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useCurrentUser } from '../../hooks/profile/useCurrentUser';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const { isGranted, isRefused, requestPermission } = useNotificationPermission();
  return (
    <Screen isScrollable header={<ScreenHeader title={t('notifications.title')} />}>
      {isGranted === false && (
        <PermissionNotice isRefused={isRefused} onRequest={requestPermission} />
      )}
      <Column gap={8}>
        <AppText variant="cardTitle">{t('notifications.categoriesTitle')}</AppText>
        {NOTIFICATION_CATEGORIES.map((category) => (
          <NotificationSwitch key={category} setting={category} />
        ))}
        <AppText variant="caption" color="textMuted">
          {t('notifications.categoriesHint')}
        </AppText>
      </Column>
      <Column gap={8}>
        <AppText variant="cardTitle">{t('notifications.emailTitle')}</AppText>
        <NotificationSwitch setting="email" />
        <AppText variant="caption" color="textMuted">
          {t('notifications.emailHint', {
            email,
            minutes: REMINDER_DELAY_MS / MINUTE_MS,
            hours: REMINDER_INTERVAL_MS / HOUR_MS,
          })}
        </AppText>
      </Column>
    </Screen>
  );
}
