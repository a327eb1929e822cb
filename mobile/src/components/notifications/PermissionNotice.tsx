import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Notice } from '../ui/Notice';

type Props = Readonly<{ isRefused: boolean; onRequest: () => unknown }>;

export function PermissionNotice({ isRefused, onRequest }: Props) {
  const { t } = useTranslation();
  const requestActions = [{ label: t('notifications.permission.request'), onPress: onRequest }];
  // A page cannot open the browser's settings.
  const settingsActions =
    Platform.OS === 'web'
      ? []
      : [{ label: t('media.permission.openSettings'), onPress: () => Linking.openSettings() }];
  return (
    <Notice
      variant="neutral"
      icon="notifications-off-outline"
      title={t('notifications.permission.title')}
      message={t(`notifications.permission.${isRefused ? 'refusedMessage' : 'message'}`)}
      actions={isRefused ? settingsActions : requestActions}
    />
  );
}
