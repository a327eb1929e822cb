import type { Rule } from './rule';

/** Asks for money before the reader has seen the room or the item. */
export const advancePayment: Rule[] = [
  { trigger: ['viewingFee'], unless: ['payerVoice', 'seekerVoice', 'sharedExpense', 'event'] },
  {
    trigger: ['paymentRequest', 'prepayment'],
    inText: [['noViewing']],
    unless: ['ordinaryPayment', 'viewingOffer', 'rescheduling'],
  },
  {
    trigger: ['viewingLater'],
    inSentence: ['transaction', 'competition'],
    unless: ['ordinaryPayment', 'viewingOffer'],
  },
  {
    trigger: ['beforeViewing'],
    inSentence: ['paymentRequest', 'paymentTerm', 'payVerb', 'refundPromise'],
    unless: ['ordinaryPayment', 'viewingOffer', 'contactInvitation'],
  },
  {
    trigger: ['transaction', 'prepayment', 'reservation', 'proofOfIntent'],
    inText: [
      ['money', 'transaction'],
      ['noViewing', 'proofOfIntent', 'refundPromise', 'timeWasters'],
    ],
    unless: ['ordinaryOffer', 'rescheduling'],
  },
  {
    trigger: ['money'],
    inText: [['view'], ['competition', 'refundPromise', 'irreversibleMethod']],
    unless: ['ordinaryOffer'],
  },
  {
    trigger: ['paymentRequest'],
    inText: [
      ['advance', 'largeAmount'],
      ['view', 'urgency', 'persuasion', 'paidPromise', 'prepayment'],
    ],
    unless: ['ordinaryOffer', 'paperwork', 'studentFunding'],
  },
  {
    trigger: ['paymentRequest'],
    inText: [['competition'], ['urgency']],
    unless: ['ordinaryPayment', 'contactInvitation', 'advertisement'],
  },
  {
    trigger: ['advance', 'paymentFirst'],
    inSentence: ['condition'],
    inText: [['view', 'urgency', 'persuasion', 'reservation']],
    unless: ['ordinaryOffer', 'paperwork'],
  },
  {
    trigger: ['paymentRequest'],
    inText: [['reservation', 'competition', 'trustAppeal', 'ownerStory']],
    unless: ['ordinaryOffer'],
  },
  {
    trigger: ['transaction', 'reservation'],
    inText: [['transaction'], ['money']],
    twoOf: ['reservation', 'urgency', 'paidPromise', 'persuasion', 'irreversibleMethod'],
    unless: ['ordinaryOffer'],
  },
];
