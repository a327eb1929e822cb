import type { NotificationSetting } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useNotificationSetting } from '../../hooks/notifications/useNotificationSetting';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SwitchRow } from '../ui/SwitchRow';

export function NotificationSwitch({ setting }: Readonly<{ setting: NotificationSetting }>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isEnabled, setIsEnabled } = useNotificationSetting(setting);
  return (
    <SwitchRow
      label={t(`notifications.switches.${setting}`)}
      value={isEnabled}
      disabled={!isOnline}
      onChange={setIsEnabled}
    />
  );
}
