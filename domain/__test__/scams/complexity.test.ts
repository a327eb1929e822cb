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

const LENGTH_FACTOR = 40;
// Linear growth gives a ratio of 40 and quadratic growth 1,600.
const MAX_COST_RATIO = 400;
const CLOCK_RESOLUTION_MICROSECONDS = 1000;

// Phrase matching costs far more per character than tokenizing, so it is measured on shorter texts.
describe.each([
  {
    stage: 'tokenizing',
    baseLength: MESSAGE_TEXT_LENGTH.max / 4,
    fragments: ['a', '0', ' ', 'a.', '1 ', 'it60 ', 'https://'],
  },
  {
    stage: 'phrase matching',
    baseLength: MESSAGE_TEXT_LENGTH.max / 16,
    fragments: ['non ', 'once the deposit ', 'send pay keys 100 euro, '],
  },
])('$stage', ({ baseLength, fragments }) => {
  test.each(fragments)('cost grows linearly on repetitions of %j', (fragment) => {
    const baseCost = measureCpuMicroseconds(fragment, baseLength);
    const scaledCost = measureCpuMicroseconds(fragment, baseLength * LENGTH_FACTOR);

    expect(scaledCost / Math.max(baseCost, CLOCK_RESOLUTION_MICROSECONDS)).toBeLessThan(
      MAX_COST_RATIO,
    );
  });
});
