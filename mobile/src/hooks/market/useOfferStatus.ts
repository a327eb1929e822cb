import { getOfferStatus, type Offer, type OfferStatus } from '@cortile/domain';
import { useState } from 'react';

/** The time against which offers expire on screen. The server checks again on every action. */
export function useMountTime(): number {
  return useState(Date.now)[0];
}

export function useOfferStatus(offer: Offer): OfferStatus {
  return getOfferStatus(offer, useMountTime());
}
