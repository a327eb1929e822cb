import { AppError, isValidListingContent, toListingFields } from '@cortile/domain';
import type { ListingContent, ListingStatus } from '@cortile/domain';
import { serverTimestamp } from 'firebase/firestore';
import { getDocumentReference, runWrite, updateDocument } from '../firebase/firestore';

/** Creates or updates, so repeating a save whose acknowledgement was lost makes no duplicate. */
export async function saveListing(listingId: string, ownerId: string, content: ListingContent) {
  if (!isValidListingContent(content, ownerId)) {
    throw new AppError('invalid_input', `The content of listing ${listingId} is invalid.`);
  }
  const reference = getDocumentReference('housingListings', listingId);
  const fields = { ...toListingFields(content), updatedAt: serverTimestamp() };
  await runWrite(async (transaction) =>
    (await transaction.get(reference)).exists()
      ? transaction.update(reference, fields)
      : transaction.set(reference, {
          ...fields,
          ownerId,
          status: 'active',
          createdAt: serverTimestamp(),
        }),
  );
}

export function setListingStatus(listingId: string, status: Exclude<ListingStatus, 'hidden'>) {
  return updateDocument(getDocumentReference('housingListings', listingId), {
    status,
    updatedAt: serverTimestamp(),
  });
}
