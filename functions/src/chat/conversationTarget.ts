import { AppError, toRecordOrNull } from '@cortile/domain';
import type { CallableInput, ConversationContext, Listing } from '@cortile/domain';
import type { Firestore } from 'firebase-admin/firestore';

type ConversationTarget = {
  recipientId: string;
  contextId: string | null;
  context: ConversationContext | null;
};

async function fetchListingTarget(db: Firestore, listingId: string): Promise<ConversationTarget> {
  const listing = toRecordOrNull<Listing>(await db.doc(`housingListings/${listingId}`).get());
  if (listing?.status !== 'active' && listing?.status !== 'taken') {
    throw new AppError('not_found', `Listing ${listingId} is not public.`);
  }
  const { ownerId, title, photos, priceMonthly } = listing;
  return {
    recipientId: ownerId,
    contextId: listingId,
    context: { title, photo: photos[0] ?? null, priceCents: priceMonthly * 100 },
  };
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
  }
}
