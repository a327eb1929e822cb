import { AppError, isValidListingContent, toListingFields } from '@cortile/domain';
import type { ListingContent, ListingStatus } from '@cortile/domain';
import { serverTimestamp } from 'firebase/firestore';
import { getDocumentReference, updateDocument } from '../firebase/firestore';
import { saveOwnedRecord } from '../firebase/ownedRecords';

export async function saveListing(listingId: string, ownerId: string, content: ListingContent) {
  if (!isValidListingContent(content, ownerId)) {
    throw new AppError('invalid_input', `The content of listing ${listingId} is invalid.`);
  }
  const reference = getDocumentReference('housingListings', listingId);
  await saveOwnedRecord('listings', reference, toListingFields(content), {
    ownerId,
    status: 'active',
  });
}

export function setListingStatus(listingId: string, status: Exclude<ListingStatus, 'hidden'>) {
  return updateDocument(getDocumentReference('housingListings', listingId), {
    status,
    updatedAt: serverTimestamp(),
  });
}
