import type { Listing } from '@cortile/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { setListingStatus } from '../../services/housing/listingWrites';
import { requestConfirmation } from '../../stores/confirmationStore';
import { navigateBack } from '../../utils/navigation';
import { showToast } from '../../utils/toast';
import { refreshLists } from '../listCache';
import { LISTINGS_KEY } from './useListings';

export function useListingActions(listing: Listing) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: (status: 'active' | 'taken' | 'deleted') => setListingStatus(listing.id, status),
    onSuccess(_result, status) {
      void refreshLists(queryClient, LISTINGS_KEY);
      showToast(t(`housing.statusChanged.${status}`));
      if (status === 'deleted') navigateBack();
    },
  });

  return {
    isPending,
    markTaken: () => mutate('taken'),
    reopenListing: () => mutate('active'),
    deleteListing: async () => {
      const isConfirmed = await requestConfirmation({
        title: t('housing.deleteTitle'),
        message: t('housing.deleteMessage', { title: listing.title }),
        confirmLabel: t('common.delete'),
      });
      if (isConfirmed) mutate('deleted');
    },
  };
}
