import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/profile/useCurrentUser';
import { ListRow } from '../ui/ListRow';
import { HubRow } from './HubRow';

export function HubMenuRows() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return (
    <>
      <HubRow />
      {role === 'moderator' && (
        <ListRow
          icon="megaphone-outline"
          label={t('hub.postAnnouncement')}
          onPress={() => router.push('/posts/new-announcement')}
        />
      )}
    </>
  );
}
