import type { Listing } from '@cortile/domain';
import { defineWriteTrigger } from '../common/defineTrigger';
import { deleteIfOverLimit } from '../common/writeLimit';
import { syncPhotoRecord } from '../media/recordMedia';

export const onListingWritten = defineWriteTrigger<Listing>(
  'housingListings/{listingId}',
  async (services, change) => {
    await deleteIfOverLimit(services, 'listings', change);
    await syncPhotoRecord(services, change);
  },
);
