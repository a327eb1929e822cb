import type { Listing } from '@cortile/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { setListingStatus } from '../../services/housing/listingWrites';
import { requestConfirmation } from '../../stores/confirmationStore';
import { showToast } from '../../utils/toast';
import { refreshLists } from '../listCache';
import { useCloseScreen } from '../useCloseScreen';
import { LISTINGS_KEY } from './useListings';

// Confirming keeps the status: the new `updatedAt` is what answers the reminder.
const STATUS_BY_ACTION = {
  confirm: 'active',
  reopen: 'active',
  markTaken: 'taken',
  delete: 'deleted',
} as const;

export function useListingActions(listing: Listing) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const closeScreen = useCloseScreen();
  const { mutate, isPending } = useMutation({
    mutationFn: (action: keyof typeof STATUS_BY_ACTION) =>
      setListingStatus(listing.id, STATUS_BY_ACTION[action]),
    onSuccess(_result, action) {
      void refreshLists(queryClient, LISTINGS_KEY);
      showToast(t(`housing.actionResults.${action}`));
      if (action === 'delete') closeScreen();
    },
  });

  return {
    isPending,
    markTaken: () => mutate('markTaken'),
    reopenListing: () => mutate('reopen'),
    confirmAvailability: () => mutate('confirm'),
    deleteListing: async () => {
      const isConfirmed = await requestConfirmation({
        title: t('housing.deleteTitle'),
        message: t('housing.deleteMessage', { title: listing.title }),
        confirmLabel: t('common.delete'),
      });
      if (isConfirmed) mutate('delete');
    },
  };
}
