import { useTranslation } from 'react-i18next';
import { ListingEditor } from '../../components/housing/ListingEditor';
import { RecordFallback } from '../../components/ui/RecordFallback';
import { useUserId } from '../../hooks/auth/useUserId';
import { useListing } from '../../hooks/housing/useListings';
import { useRouteId } from '../../hooks/useRouteId';

export function EditListingScreen() {
  const { t } = useTranslation();
  const userId = useUserId();
  const query = useListing(useRouteId());
  if (query.data?.ownerId !== userId) {
    return <RecordFallback query={query} title={t('housing.edit')} goneTitle={t('housing.gone')} />;
  }
  return <ListingEditor listing={query.data} />;
}
