import * as v from 'valibot';
import { defineContract, idSchema } from '../common';

/** A buyer's new offer replaces their last one, so `expectedCreatedAt` names the one on screen. */
const offerTargetSchema = v.strictObject({
  itemId: idSchema,
  buyerId: idSchema,
  expectedCreatedAt: v.pipe(v.number(), v.integer()),
});

export type OfferTarget = v.InferOutput<typeof offerTargetSchema>;

export const marketCallables = {
  acceptOffer: defineContract<{ conversationId: string }>()(offerTargetSchema),
  declineOffer: defineContract()(offerTargetSchema),
  /** Called by the seller to un-reserve, or by the buyer to withdraw an accepted offer. */
  releaseReservation: defineContract()(offerTargetSchema),
  markItemSold: defineContract()(v.strictObject({ itemId: idSchema })),
};
