import { AppError, toRecordOrNull } from '@cortile/domain';
import type { CallableInput, ConversationContext, Listing } from '@cortile/domain';
import type { Firestore } from 'firebase-admin/firestore';

type ConversationTarget = {
  recipientId: string;
  contextId: string | null;
  context: ConversationContext | null;
};

function buildTarget(
  { id, ownerId, title, photos }: Pick<Listing, 'id' | 'ownerId' | 'title' | 'photos'>,
  priceCents: number,
): ConversationTarget {
  return {
    recipientId: ownerId,
    contextId: id,
    context: { title, photo: photos[0] ?? null, priceCents },
  };
}

async function fetchListingTarget(db: Firestore, listingId: string): Promise<ConversationTarget> {
  const listing = toRecordOrNull<Listing>(await db.doc(`housingListings/${listingId}`).get());
  if (listing?.status !== 'active' && listing?.status !== 'taken') {
    throw new AppError('not_found', `Listing ${listingId} is not public.`);
  }
  return buildTarget(listing, listing.priceMonthly * 100);
}

type ItemFields = Pick<Listing, 'id' | 'ownerId' | 'title' | 'photos'> & {
  status: string;
  price: number;
};

async function fetchItemTarget(db: Firestore, itemId: string): Promise<ConversationTarget> {
  const item = toRecordOrNull<ItemFields>(await db.doc(`marketItems/${itemId}`).get());
  if (!item || !['available', 'reserved', 'sold'].includes(item.status)) {
    throw new AppError('not_found', `Item ${itemId} is not public.`);
  }
  return buildTarget(item, item.price);
}

/** The recipient and the snapshot come from the stored record, never from the caller. */
export async function fetchConversationTarget(
  db: Firestore,
  input: CallableInput<'getOrCreateConversation'>,
): Promise<ConversationTarget> {
  switch (input.contextType) {
    case 'none':
      return { recipientId: input.recipientId, contextId: null, context: null };
    case 'listing':
      return fetchListingTarget(db, input.contextId);
    case 'item':
      return fetchItemTarget(db, input.contextId);
  }
}
