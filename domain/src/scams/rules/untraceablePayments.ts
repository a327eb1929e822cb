import type { Rule } from './rule';

/** Asks for a cash transfer such as Western Union. */
export const moneyTransfer: Rule[] = [
  {
    trigger: [
      'money',
      'payVerb',
      'sendRequest',
      'politeRequest',
      'acceptance',
      'instruction',
      'secrecy',
      'reservation',
    ],
    inText: [['remittanceService']],
    unless: ['ordinaryPayment', 'nonPaymentUse'],
  },
];

/** Asks for payment in gift cards. */
export const giftCard: Rule[] = [
  {
    trigger: ['transaction', 'acceptance', 'voucherRedemption', 'disclosureRequest', 'reservation'],
    inText: [['giftCard']],
    unless: ['ordinaryPayment', 'nonPaymentUse'],
  },
];

/** Asks for payment in cryptocurrency. */
export const cryptocurrency: Rule[] = [
  {
    trigger: [
      'money',
      'payVerb',
      'sendRequest',
      'acceptance',
      'instruction',
      'wallet',
      'reservation',
    ],
    inText: [['cryptocurrency']],
    unless: ['payerVoice', 'seekerVoice', 'nonPaymentUse', 'inPerson'],
  },
];

/** Asks for a top-up of a prepaid card such as Postepay. */
export const prepaidTopUp: Rule[] = [
  { trigger: ['topUpRequest'], unless: ['ordinaryPayment', 'otherTopUp'] },
  {
    trigger: ['topUp'],
    inText: [['prepaidCard', 'paymentFailure']],
    unless: ['ordinaryPayment', 'otherTopUp'],
  },
  {
    trigger: ['topUp', 'prepaidCard'],
    inText: [
      [
        'prepayment',
        'advance',
        'reservation',
        'noViewing',
        'topUpOutlet',
        'paidPromise',
        'persuasion',
      ],
    ],
    unless: ['ordinaryPayment', 'otherTopUp'],
  },
];
