import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useHubUniversityId } from '../../hooks/hub/useHub';
import { ListRow } from '../ui/ListRow';

export function HubRow() {
  const { t } = useTranslation();
  const isLocked = useHubUniversityId() === null;
  return (
    <ListRow
      icon={isLocked ? 'lock-closed-outline' : 'school-outline'}
      label={t('hub.title')}
      description={isLocked ? t('hub.unlockHint') : undefined}
      onPress={() => router.navigate('/hub')}
    />
  );
}
