export { acceptOffer, declineOffer, markItemSold, releaseReservation } from './marketCallables';
export { onItemWritten } from './onItemWritten';
export { onOfferWritten } from './onOfferWritten';
