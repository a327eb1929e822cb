import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { HubMenuRows } from '../hub/HubMenuRows';
import { ModerationMenuRow } from '../moderation/ModerationMenuRow';
import { SavedMenuRow } from '../saved/SavedMenuRow';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function ProfileMenu() {
  const { t } = useTranslation();
  return (
    <Card>
      <SavedMenuRow />
      <ListRow
        icon="pricetag-outline"
        label={t('profile.myOffers')}
        onPress={() => router.push('/offers')}
      />
      <HubMenuRows />
      <ModerationMenuRow />
    </Card>
  );
}
