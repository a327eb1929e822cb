import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/profile/useCurrentUser';
import { ListRow } from '../ui/ListRow';

export function ModerationMenuRow() {
  const { t } = useTranslation();
  if (useCurrentUser().role !== 'moderator') return null;
  return (
    <ListRow
      icon="shield-outline"
      label={t('moderation.queue.title')}
      onPress={() => router.push('/moderation')}
    />
  );
}
