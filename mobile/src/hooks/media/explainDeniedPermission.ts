import { Linking, Platform } from 'react-native';
import { i18n } from '../../locales/i18n';
import { requestConfirmation } from '../../stores/confirmationStore';

export async function explainDeniedPermission(permission: 'camera' | 'library' | 'microphone') {
  const shouldOpenSettings = await requestConfirmation({
    title: i18n.t('media.permission.title'),
    message: i18n.t(`media.permission.${permission}`),
    // A page cannot open the browser's settings.
    confirmLabel: Platform.OS === 'web' ? undefined : i18n.t('media.permission.openSettings'),
  });
  if (shouldOpenSettings) await Linking.openSettings();
}
