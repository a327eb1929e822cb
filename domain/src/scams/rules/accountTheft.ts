import type { Rule } from './rule';

/** Asks for a code that was sent to the reader. */
export const oneTimeCode: Rule[] = [
  {
    trigger: ['disclosureRequest'],
    inText: [['code'], ['codeDelivery', 'proofOfIntent', 'staffClaim', 'payout']],
    unless: ['harmlessCode', 'giftCard'],
  },
  {
    trigger: ['disclosureRequest'],
    inSentence: ['code'],
    unless: [
      'harmlessCode',
      'giftCard',
      'remittanceService',
      'keySafe',
      'keyedItem',
      'cardDetails',
    ],
  },
];

/** Sends a seller to an ATM to "receive" money. */
export const atmPayment: Rule[] = [
  { trigger: ['remoteGuidance', 'payout'], inText: [['atm']], unless: ['cashWithdrawal'] },
  {
    trigger: ['transaction', 'payerVoice', 'phoneCall', 'topUp'],
    inText: [['atm'], ['atmErrand', 'instruction', 'code', 'bankCard', 'formEntry']],
    unless: ['cashWithdrawal', 'inPerson', 'advertisement'],
  },
];

/** Poses as a buyer or a payment service to obtain card details or a fee. */
export const fakePayment: Rule[] = [
  { trigger: ['fakePaymentUrl'], inText: [['linkAction', 'money', 'payVerb', 'payout']] },
  {
    trigger: ['payout'],
    inText: [
      ['link', 'accountCheck', 'cardDetails', 'approvalRequest'],
      ['money', 'payVerb'],
    ],
    unless: ['sharedExpense', 'paperwork', 'studentFunding'],
  },
  {
    trigger: ['link', 'accountCheck', 'bankCard'],
    inText: [['link', 'accountCheck']],
    twoOf: ['linkAction', 'payout', 'paymentClaim', 'paymentHold', 'accountCheck', 'bankCard'],
    unless: ['sharedExpense', 'studentFunding', 'event', 'inPerson', 'otherTopUp'],
  },
  {
    trigger: ['link'],
    inText: [['bankCard', 'courier']],
    twoOf: ['transaction', 'formEntry', 'linkAction', 'bankCard'],
    unless: ['sharedExpense', 'studentFunding', 'event', 'inPerson', 'otherTopUp'],
  },
  {
    trigger: ['cardDetails'],
    inText: [['sendRequest', 'formEntry', 'disclosureRequest', 'payout', 'ship']],
    unless: ['studentFunding', 'sharedExpense', 'topUp'],
  },
  {
    trigger: ['paymentHold', 'sellerFee'],
    inText: [['paymentRequest', 'advance', 'topUp', 'sendRequest', 'amount']],
    twoOf: [
      'payout',
      'paymentClaim',
      'courier',
      'marketplace',
      'paymentRequest',
      'sellerFee',
      'accountUpgrade',
    ],
    unless: ['viewingFirst', 'inPerson', 'studentFunding', 'ownParcel'],
  },
  { trigger: ['paymentHold'], inText: [['paymentClaim'], ['linkAction']] },
  {
    trigger: ['payout'],
    inText: [
      ['linkAction', 'formEntry'],
      ['marketplace', 'courier', 'bankCard', 'paymentClaim'],
    ],
    unless: ['atm', 'sharedExpense', 'studentFunding', 'inPerson', 'ownParcel'],
  },
  { trigger: ['fakeReceipt'], unless: ['sharedExpense', 'studentFunding', 'paperwork'] },
  { trigger: ['refundRequest'], inText: [['overpayment']], unless: ['sharedExpense'] },
];

/** Collects identity documents before there is a contract to need them. */
export const identityDocuments: Rule[] = [
  {
    trigger: ['identityProof'],
    inText: [['identityDocument']],
    unless: ['officialProcedure', 'inPerson'],
  },
  {
    trigger: ['sendRequest'],
    inSentence: ['identityDocument'],
    inText: [['precondition', 'beforeViewing', 'proofOfIntent', 'reservation', 'noViewing']],
    unless: ['officialProcedure', 'viewingFirst', 'inPerson'],
  },
  {
    trigger: ['sendRequest'],
    inSentence: ['identityDocument'],
    unless: ['paperwork', 'officialProcedure', 'ordinaryPayment', 'studentFunding'],
  },
];
