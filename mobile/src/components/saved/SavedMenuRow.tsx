import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';

export function SavedMenuRow() {
  const { t } = useTranslation();
  return (
    <ListRow icon="heart-outline" label={t('saved.title')} onPress={() => router.push('/saved')} />
  );
}
