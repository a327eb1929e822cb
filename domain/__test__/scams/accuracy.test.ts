import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { detectScamSignals } from '../../src';

// Both fixtures are model-written and model-labelled, and the detector was tuned on them. They
// guard against regressions and do not measure accuracy on unseen messages.
function readMessages(fileName, label) {
  return readFileSync(join(__dirname, 'fixtures', fileName), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .filter((message) => message.label === label);
}

const SIGNAL_BY_PATTERN = {
  atm_receive_money: 'atmPayment',
  cryptocurrency_payment: 'cryptocurrency',
  deposit_before_viewing: 'advancePayment',
  fake_booking_link: 'fakeBooking',
  fake_courier_payment_link: 'fakePayment',
  gift_card_payment: 'giftCard',
  identity_document_request: 'identityDocuments',
  keys_by_courier: 'keysByCourier',
  landlord_abroad: 'absentLandlord',
  money_transfer_service: 'moneyTransfer',
  one_time_code_request: 'oneTimeCode',
  postepay_top_up: 'prepaidTopUp',
};

describe('known scripts', () => {
  test.each(readMessages('scam-messages.jsonl', 'scam'))(
    'names $pattern in $text',
    ({ text, pattern }) => {
      expect(detectScamSignals(text)).toContain(SIGNAL_BY_PATTERN[pattern]);
    },
  );

  test.each(readMessages('scam-messages.jsonl', 'benign'))('accepts $text', ({ text }) => {
    expect(detectScamSignals(text)).toEqual([]);
  });
});

describe('paraphrases', () => {
  function getFlaggedRatio(label) {
    const messages = readMessages('paraphrases.jsonl', label);
    return (
      messages.filter(({ text }) => detectScamSignals(text).length > 0).length / messages.length
    );
  }

  test('flags at least 95% of scams', () => {
    expect(getFlaggedRatio('scam')).toBeGreaterThanOrEqual(0.95);
  });

  test('flags at most 3% of benign messages', () => {
    expect(getFlaggedRatio('benign')).toBeLessThanOrEqual(0.03);
  });
});
