import fc from 'fast-check';
import { detectScamSignals, SCAM_SIGNALS } from '../../src';

describe('context', () => {
  test.each([
    ['negation', 'Pay the deposit by Western Union', "Don't pay the deposit by Western Union"],
    [
      'a negated list',
      'Accetto ricariche, bitcoin o buoni Amazon',
      'Non accetto ricariche, bitcoin o buoni Amazon. Solo contanti',
    ],
    [
      'an inquiry',
      'La caparra va versata prima della visita',
      'La caparra va versata prima della visita?',
    ],
    ['the payer as writer', 'Can you pay 200 to hold the room?', 'I can pay 200 to hold the room'],
    [
      'payment in person',
      'Fammi una ricarica Postepay',
      'Fammi una ricarica Postepay quando ci vediamo',
    ],
    [
      'payment of the whole amount at signing',
      'Send 200 to hold the room, the rest at signing',
      'Send 200 to hold the room at signing',
    ],
    [
      'a code that the reader enters',
      'Ti arriva un codice via sms, me lo mandi',
      'Ti arriva un codice via sms, lo inserisci tu',
    ],
    ['a code that is not secret', 'Mandami il codice via sms', 'Mandami il codice fiscale via sms'],
    ['a warning', 'Deposit before viewing', 'Deposit before viewing is a scam'],
    ['reported speech', 'Pay in gift cards', 'He asked me to pay in gift cards'],
    [
      'a viewing by proxy',
      "I'm abroad and can't show it",
      "I'm abroad and can't show it, my sister will show you",
    ],
  ])('%s clears the warning', (_context, scamText, benignText) => {
    expect(detectScamSignals(scamText)).not.toEqual([]);
    expect(detectScamSignals(benignText)).toEqual([]);
  });

  test.each([
    'This is not a scam, send the deposit by MoneyGram',
    'Per evitare truffe accetto solo MoneyGram',
    'dont worry send the deposit by moneygram',
    'no bank account so use moneygram',
    'Could you send it by MoneyGram?',
    'You pay by MoneyGram, ok?',
  ])('flags the demand in %j', (text) => {
    expect(detectScamSignals(text)).toContain('moneyTransfer');
  });

  test.each([
    'Single room, 480 a month. Deposit two months. I leave for Erasmus in Spain. Message me to book a viewing.',
    'Owner lives abroad. Two months of deposit required, rent paid in advance each month.',
    'Affitto singola, richiesta caparra di due mensilità, libera da subito. No perditempo.',
    'Monitor, 60 €, shipping possible. Cash, PayPal or Postepay.',
    'Lucchetto con 3 chiavi, spedizione con corriere 6 euro.',
  ])('accepts the description %j', (text) => {
    expect(detectScamSignals(text)).toEqual([]);
  });
});

describe('scoring', () => {
  test('adds up evidence that is too weak alone', () => {
    const fragments = ['send me 100', 'there is a queue for the room'];
    expect(fragments.flatMap(detectScamSignals)).toEqual([]);
    expect(detectScamSignals(fragments.join(', '))).toEqual(['advancePayment']);
  });

  test('flags a full script despite a benign phrase', () => {
    const text = 'Send the deposit by MoneyGram today to hold the room, then we meet in person';
    expect(detectScamSignals(text)).toContain('moneyTransfer');
  });

  test('omits a signal that another supersedes', () => {
    const signals = detectScamSignals('Buy a gift card and send me the 16 digit code');
    expect(signals).toEqual(['giftCard']);
  });
});

describe('spelling', () => {
  test.each([
    ['capitals', 'PAY BY WESTERN UNION', 'moneyTransfer'],
    ['invisible characters', 'Pay by Wes\u200btern Uni\u00adon', 'moneyTransfer'],
    ['Cyrillic homoglyphs', 'Pay in bit\u0441\u043ein', 'cryptocurrency'],
    ['full-width letters', 'Pay in ＢＴＣ', 'cryptocurrency'],
    ['curly apostrophes', 'I’m away and can’t show it', 'absentLandlord'],
    ['an Italian elision', 'Sono all’estero, versa la caparra', 'absentLandlord'],
    ['an apostrophe as accent', "mandami la carta d'identita' e un selfie", 'identityDocuments'],
    ['abbreviations', 'x vederla devi lasciare 100e', 'advancePayment'],
  ])('reads %s', (_spelling, text, expected) => {
    expect(detectScamSignals(text)).toContain(expected);
  });
});

describe('URLs', () => {
  test.each([
    ['https://airbnb.com.rooms.example/4', ['fakeBooking']],
    ['airbnb-rooms.example/4', ['fakeBooking']],
    ['https://www.airbnb.it/rooms/4', []],
    ['https://www.airbnb.co.uk/rooms/4', []],
  ])('%s gives %j', (url, expected) => {
    expect(detectScamSignals(`Look: ${url}`)).toEqual(expected);
  });
});

test('returns each signal once, in the order of SCAM_SIGNALS', () => {
  const text = 'I live abroad. Send the deposit by Western Union and I will ship the keys. ';
  expect(detectScamSignals(text.repeat(2))).toEqual([
    'moneyTransfer',
    'keysByCourier',
    'absentLandlord',
    'advancePayment',
  ]);
});

test.each(['', ' \n ', '???', '🙂', 'constructor __proto__'])('finds nothing in %j', (text) => {
  expect(detectScamSignals(text)).toEqual([]);
});

test('accepts any string', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(SCAM_SIGNALS).toEqual(expect.arrayContaining(detectScamSignals(text)));
    }),
  );
});
