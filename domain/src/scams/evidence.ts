import type { Concept } from './phrases';
import type { ScamSignal } from './signals';

/** Points for each concept that a text mentions, counted once. Negative points suggest honesty. */
type Weights = Partial<Record<Concept, number>>;

export interface Evidence {
  /** What the signal is about. The text must mention one of these. */
  subject: readonly Concept[];
  /** Narrows a `subject` that is too general. The text must also mention one of these. */
  qualifier?: readonly Concept[];
  /** Extends and overrides `SHARED_WEIGHTS`. */
  weights: Weights;
  /** Signals that explain the same words better, such as the "code" of a gift card. */
  supersededBy?: readonly ScamSignal[];
}

/** The score at which a signal is raised. */
export const SCORE_THRESHOLD = 10;

/** The demands and pressures that all scripts share, then the contexts that make them ordinary. */
export const SHARED_WEIGHTS: Weights = {
  noViewing: 6,
  remoteDeal: 4,
  money: 3,
  prepayment: 3,
  sendRequest: 3,
  competition: 3,
  threat: 3,
  proofOfIntent: 3,
  ownerStory: 3,
  secrecy: 3,
  secondPerson: 2,
  rental: 2,
  paying: 2,
  paymentRequest: 2,
  exclusivity: 2,
  sequence: 2,
  reservation: 2,
  reassurance: 2,
  advance: 1,
  obligation: 1,
  urgency: 1,

  landmark: -1,
  flexibility: -3,
  smallTalk: -3,
  viewingOffer: -3,
  institution: -3,
  studentLife: -3,
  routinePayment: -4,
  roomDescription: -4,
  itemDescription: -4,
  seekerVoice: -5,
  inPerson: -5,
  tenancyTerms: -5,
  payerVoice: -6,
  afterViewing: -6,
  reportedRequest: -8,
  scamWarning: -9,
  // Cancels the `scamWarning` that the same words match.
  fraudPretext: 9,
};

export const SIGNAL_EVIDENCE: Record<ScamSignal, Evidence> = {
  oneTimeCode: {
    subject: ['code'],
    qualifier: ['sendRequest', 'paying', 'authentication', 'staffClaim', 'proofOfIntent'],
    weights: {
      codeDelivery: 5,
      code: 4,
      sendRequest: 4,
      authentication: 4,
      staffClaim: 3,
      paymentRequest: 0,
      payerVoice: 0,
      harmlessCode: -6,
      keySafe: -6,
    },
    supersededBy: ['atmPayment', 'moneyTransfer', 'giftCard', 'keysByCourier', 'identityDocuments'],
  },
  atmPayment: {
    subject: ['atm'],
    weights: {
      atm: 6,
      guidance: 5,
      payout: 4,
      formAction: 2,
      bankCard: 2,
      errand: 2,
      code: 2,
      topUp: 2,
      payerVoice: 2,
      cashWithdrawal: -3,
    },
  },
  fakeBooking: {
    subject: ['fakeBookingUrl', 'bookingPlatform', 'link'],
    qualifier: ['fakeBookingUrl', 'bookingPlatform', 'bookingRequest', 'advance'],
    weights: {
      fakeBookingUrl: 10,
      bookingPlatform: 7,
      link: 4,
      checkoutUrl: 3,
      intermediary: 3,
      bookingRequest: 2,
      ownStay: -5,
      payout: -6,
    },
  },
  fakePayment: {
    subject: ['link', 'payout', 'cardDetails', 'paymentHold', 'overpayment', 'bankCard'],
    qualifier: ['link', 'cardDetails', 'paymentHold', 'overpayment', 'bankCard', 'formAction'],
    weights: {
      fakePaymentUrl: 8,
      overpayment: 8,
      cardDetails: 6,
      checkoutUrl: 4,
      paymentHold: 4,
      bankCard: 4,
      payout: 3,
      formAction: 3,
      link: 2,
      paymentClaim: 2,
      courier: 2,
      marketplace: 2,
      staffClaim: 2,
      codeDelivery: 2,
      advance: 0,
      reservation: 0,
      payerVoice: 0,
      rental: -2,
    },
    supersededBy: [
      'atmPayment',
      'fakeBooking',
      'moneyTransfer',
      'giftCard',
      'cryptocurrency',
      'prepaidTopUp',
      'keysByCourier',
      'identityDocuments',
    ],
  },
  moneyTransfer: {
    subject: ['remittanceService'],
    weights: { remittanceService: 11, errand: 2 },
  },
  giftCard: {
    subject: ['giftCard'],
    weights: { giftCard: 10, voucherRedemption: 2 },
  },
  cryptocurrency: {
    subject: ['cryptocurrency'],
    weights: { cryptocurrency: 9, guidance: 2, formAction: 2, errand: 1 },
  },
  prepaidTopUp: {
    subject: ['topUp', 'prepaidCard'],
    weights: { topUp: 6, prepaidCard: 6, paymentFailure: 4, topUpOutlet: 3, otherTopUp: -5 },
  },
  keysByCourier: {
    subject: ['keySafe', 'keys'],
    qualifier: ['keySafe', 'courier', 'shipment'],
    weights: { keySafe: 4, courier: 4, shipment: 4, keys: 3, absence: 2, ownKeys: -5 },
  },
  absentLandlord: {
    subject: ['absence'],
    qualifier: [
      'advance',
      'paymentRequest',
      'paying',
      'noViewing',
      'remoteDeal',
      'proofOfIntent',
      'reservation',
    ],
    weights: { absence: 7, noViewing: 5, payout: -5, paymentHold: -5, viewingOffer: -6 },
  },
  identityDocuments: {
    subject: ['identityDocument'],
    weights: {
      identityProof: 6,
      identityDocument: 4,
      sendRequest: 4,
      precondition: 3,
      beforeViewing: 3,
      staffClaim: 3,
      documentCopy: 2,
    },
  },
  advancePayment: {
    subject: ['money', 'paying', 'viewingFee'],
    qualifier: [
      'viewingFee',
      'viewing',
      'noViewing',
      'prepayment',
      'reservation',
      'competition',
      'threat',
      'proofOfIntent',
      'reassurance',
      'ownerStory',
      'remoteDeal',
      'secrecy',
      'advance',
    ],
    weights: { viewingFee: 8, money: 4, beforeViewing: 4, paying: 2, viewing: 1, payout: -3 },
  },
};
