import type { Listing } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFavorites } from '../../hooks/saved/useFavorites';
import { LISTING_CARD_HEIGHT, renderListingCard } from '../housing/ListingCard';
import { PagedList } from '../ui/PagedList';

export function FavoriteListingList() {
  const { t } = useTranslation();
  const listings = useFavorites<Listing>('listing');
  return (
    <PagedList
      list={listings}
      renderRow={renderListingCard}
      rowHeight={LISTING_CARD_HEIGHT}
      gridColumnCount={1}
      emptyState={{
        icon: 'heart-outline',
        title: t('saved.noListings'),
        message: t('saved.noListingsMessage'),
        action: { label: t('saved.browseHousing'), onPress: () => router.dismissTo('/') },
      }}
    />
  );
}
