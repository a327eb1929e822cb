import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { detectScamSignals } from '../../src';

// The fixtures are model-written and model-labelled. Only held-out.jsonl measures accuracy on unseen
// messages, and only while the detector is not tuned on it. The others guard against regressions.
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

function getFlaggedRatio(fileName, label) {
  const messages = readMessages(fileName, label);
  return messages.filter(({ text }) => detectScamSignals(text).length > 0).length / messages.length;
}

// The benign paraphrases borrow the vocabulary of scams, so more are flagged than in ordinary chat.
test.each([
  { fileName: 'held-out.jsonl', minRecall: 0.9, maxFalsePositiveRate: 0.05 },
  { fileName: 'chat-messages.jsonl', minRecall: 0.97, maxFalsePositiveRate: 0.02 },
  { fileName: 'paraphrases.jsonl', minRecall: 0.95, maxFalsePositiveRate: 0.035 },
  { fileName: 'variants.jsonl', minRecall: 0.95, maxFalsePositiveRate: 0.035 },
  { fileName: 'descriptions.jsonl', minRecall: 0.9, maxFalsePositiveRate: 0.05 },
])(
  'separates scams from benign texts in $fileName',
  ({ fileName, minRecall, maxFalsePositiveRate }) => {
    expect(getFlaggedRatio(fileName, 'scam')).toBeGreaterThanOrEqual(minRecall);
    expect(getFlaggedRatio(fileName, 'benign')).toBeLessThanOrEqual(maxFalsePositiveRate);
  },
);
