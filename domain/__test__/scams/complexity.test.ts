import { detectScamSignals, MESSAGE_TEXT_LENGTH } from '../../src';

/** CPU time, unlike elapsed time, does not depend on other processes. */
function measureCpuMicroseconds(fragment, length) {
  const text = fragment.repeat(Math.ceil(length / fragment.length));
  const samples = Array.from({ length: 3 }, () => {
    const startUsage = process.cpuUsage();
    detectScamSignals(text);
    const { user, system } = process.cpuUsage(startUsage);
    return user + system;
  });
  return Math.min(...samples);
}

const BASE_LENGTH = MESSAGE_TEXT_LENGTH.max / 4;
const LENGTH_FACTOR = 40;
// Linear growth gives a ratio of 40 and quadratic growth 1,600.
const MAX_COST_RATIO = 400;
const CLOCK_RESOLUTION_MICROSECONDS = 1000;

test.each([
  'a',
  '0',
  ' ',
  'a.',
  '1 ',
  'it60 ',
  'https://',
  'non ',
  'once the deposit ',
  'send pay keys 100 euro, ',
])('cost grows linearly on repetitions of %j', (fragment) => {
  const baseCost = measureCpuMicroseconds(fragment, BASE_LENGTH);
  const scaledCost = measureCpuMicroseconds(fragment, BASE_LENGTH * LENGTH_FACTOR);

  expect(scaledCost / Math.max(baseCost, CLOCK_RESOLUTION_MICROSECONDS)).toBeLessThan(
    MAX_COST_RATIO,
  );
});
