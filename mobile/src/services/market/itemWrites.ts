import { AppError, isValidItemContent, toItemFields, type ItemContent } from '@cortile/domain';
import { serverTimestamp } from 'firebase/firestore';
import { callFunction } from '../firebase/callFunction';
import { getDocumentReference, updateDocument } from '../firebase/firestore';
import { saveOwnedRecord } from '../firebase/ownedRecords';

export async function saveItem(itemId: string, ownerId: string, content: ItemContent) {
  if (!isValidItemContent(content, ownerId)) {
    throw new AppError('invalid_input', `The content of item ${itemId} is invalid.`);
  }
  await saveOwnedRecord(
    'items',
    getDocumentReference('marketItems', itemId),
    toItemFields(content),
    {
      ownerId,
      status: 'available',
      reservedForId: null,
    },
  );
}

export function markItemSold(itemId: string) {
  return callFunction('markItemSold', { itemId });
}

export function deleteItem(itemId: string) {
  return updateDocument(getDocumentReference('marketItems', itemId), {
    status: 'deleted',
    updatedAt: serverTimestamp(),
  });
}
