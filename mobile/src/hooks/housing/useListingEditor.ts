import {
  createListingFormValues,
  LISTING_LIMITS,
  listingFormSchema,
  toCalendarDate,
  toListingFormValues,
  type Listing,
} from '@cortile/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { saveListing } from '../../services/housing/listingWrites';
import { showToast } from '../../utils/toast';
import { refreshLists } from '../listCache';
import { useCurrentUser } from '../profile/useCurrentUser';
import { useCloseScreen } from '../useCloseScreen';
import { useEditor } from '../useEditor';
import { LISTINGS_KEY } from './useListings';

/** `listing` is null for a new one. */
export function useListingEditor(listing: Listing | null) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const closeScreen = useCloseScreen();
  return useEditor({
    kind: 'listing',
    record: listing,
    schema: listingFormSchema,
    initialValues: listing
      ? toListingFormValues(listing)
      : createListingFormValues(user.city, toCalendarDate(new Date())),
    maxPhotoCount: LISTING_LIMITS.photos.max,
    saveRecord: (listingId, content) => saveListing(listingId, user.id, content),
    onSaved(listingId) {
      void refreshLists(queryClient, LISTINGS_KEY);
      showToast(t(listing ? 'editor.saved' : 'housing.published'));
      closeScreen(listing ? undefined : `/listings/${listingId}`);
    },
  });
}

export type ListingForm = ReturnType<typeof useListingEditor>['form'];
