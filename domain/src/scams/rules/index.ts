import type { ScamSignal } from '../signals';
import { atmPayment, fakePayment, identityDocuments, oneTimeCode } from './accountTheft';
import { advancePayment } from './advancePayment';
import { absentLandlord, fakeBooking, keysByCourier } from './fakeRentals';
import type { Rule } from './rule';
import { cryptocurrency, giftCard, moneyTransfer, prepaidTopUp } from './untraceablePayments';

export type { Rule };

/** A signal is raised when any one of its rules matches. */
export const RULES: Record<ScamSignal, readonly Rule[]> = {
  oneTimeCode,
  atmPayment,
  fakeBooking,
  fakePayment,
  moneyTransfer,
  giftCard,
  cryptocurrency,
  prepaidTopUp,
  keysByCourier,
  absentLandlord,
  identityDocuments,
  advancePayment,
};
