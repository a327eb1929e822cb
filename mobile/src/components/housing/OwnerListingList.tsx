import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../hooks/auth/useUserId';
import { useOwnerListings } from '../../hooks/housing/useListings';
import type { OwnerListProps } from '../../types/ui';
import { PagedList } from '../ui/PagedList';
import { LISTING_CARD_HEIGHT, renderListingCard } from './ListingCard';

export function OwnerListingList({ ownerId, header }: OwnerListProps) {
  const { t } = useTranslation();
  const listings = useOwnerListings(ownerId);
  const isSelf = ownerId === useUserId();
  return (
    <PagedList
      list={listings}
      renderRow={renderListingCard}
      rowHeight={LISTING_CARD_HEIGHT}
      gridColumnCount={1}
      header={header}
      emptyState={{
        icon: 'home-outline',
        title: t('housing.noListings'),
        message: t(isSelf ? 'housing.noOwnListingsMessage' : 'housing.noListingsMessage'),
        action: isSelf
          ? { label: t('housing.post'), onPress: () => router.push('/listings/new') }
          : undefined,
      }}
    />
  );
}
