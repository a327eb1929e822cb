/** Ordered from the most specific to the most general, so the first detected signal leads. */
export const SCAM_SIGNALS = [
  'oneTimeCode',
  'atmPayment',
  'fakeBooking',
  'fakePayment',
  'moneyTransfer',
  'giftCard',
  'cryptocurrency',
  'prepaidTopUp',
  'keysByCourier',
  'absentLandlord',
  'identityDocuments',
  'advancePayment',
] as const;

export type ScamSignal = (typeof SCAM_SIGNALS)[number];
