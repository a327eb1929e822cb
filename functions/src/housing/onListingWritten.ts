import type { Listing } from '@cortile/domain';
import { defineWriteTrigger } from '../common/defineTrigger';
import { syncPhotoRecord } from '../media/recordMedia';

export const onListingWritten = defineWriteTrigger<Listing>(
  'housingListings/{listingId}',
  syncPhotoRecord,
);
