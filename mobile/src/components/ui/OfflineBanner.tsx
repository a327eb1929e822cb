import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStyles } from '../../styles/ui/OfflineBanner.styles';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="onWarningContainer" />
      <AppText variant="label" color="onWarningContainer">
        {t('common.offline')}
      </AppText>
    </View>
  );
}
