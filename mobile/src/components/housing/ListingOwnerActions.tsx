import type { Listing } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useListingActions } from '../../hooks/housing/useListingActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { SubmitButton } from '../ui/SubmitButton';

export function ListingOwnerActions({ listing }: Readonly<{ listing: Listing }>) {
  const { t } = useTranslation();
  const { isPending, markTaken, reopenListing, deleteListing } = useListingActions(listing);
  const isOnline = useIsOnline();
  const isActive = listing.status === 'active';

  if (listing.status === 'hidden') {
    return (
      <SubmitButton
        variant="outlined"
        label={t('common.delete')}
        isLoading={isPending}
        onPress={deleteListing}
      />
    );
  }
  return (
    <Row gap={8}>
      <IconButton
        icon="trash-outline"
        variant="muted"
        color="error"
        label={t('common.delete')}
        disabled={!isOnline || isPending}
        onPress={deleteListing}
      />
      <Button
        variant="outlined"
        label={t('common.edit')}
        onPress={() => router.push(`/listings/${listing.id}/edit`)}
      />
      <SubmitButton
        label={t(isActive ? 'housing.markTaken' : 'housing.reopen')}
        isLoading={isPending}
        onPress={isActive ? markTaken : reopenListing}
        grow
      />
    </Row>
  );
}
