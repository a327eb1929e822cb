import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../hooks/auth/useUserId';
import { useOwnerListings } from '../../hooks/housing/useListings';
import { PagedList } from '../ui/PagedList';
import { LISTING_CARD_HEIGHT, renderListingCard } from './ListingCard';

type Props = Readonly<{ ownerId: string; header?: ReactElement }>;

export function OwnerListingList({ ownerId, header }: Props) {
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
