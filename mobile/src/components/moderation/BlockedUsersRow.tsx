import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';

export function BlockedUsersRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="ban-outline"
      label={t('moderation.blockedUsers.title')}
      onPress={() => router.push('/settings/blocked-users')}
    />
  );
}
