import fc from 'fast-check';
import { classifyRent, computeRentDistribution, selectRentBenchmark } from '../../src';

const RENTS = [520, 400, 3000, 440, 480, 560, 600, 360];
const distribution = computeRentDistribution(RENTS);

test('quartiles interpolate, and an outlier falls in the last bin', () => {
  expect(distribution).toEqual({
    sampleSize: 8,
    lowerQuartile: 430,
    median: 500,
    upperQuartile: 570,
    binCounts: expect.any(Array),
  });
  expect(distribution.binCounts.at(-1)).toBe(1);
});

test('seven rents have no distribution', () => {
  expect(computeRentDistribution(RENTS.slice(1))).toBeNull();
});

test('every rent is in one bin, and the quartiles are ordered within the sample', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 50, max: 3000 }), { minLength: 8 }), (rents) => {
      const { binCounts, lowerQuartile, median, upperQuartile } = computeRentDistribution(rents);
      const values = [Math.min(...rents), lowerQuartile, median, upperQuartile, Math.max(...rents)];
      expect(values).toEqual([...values].sort((first, second) => first - second));
      expect(binCounts.reduce((sum, count) => sum + count)).toBe(rents.length);
    }),
    { seed: 7 },
  );
});

test('the benchmark falls back from the area to the city, and then to nothing', () => {
  const citywide = computeRentDistribution([...RENTS, 700]);
  const statistics = { citywide, byArea: { 'rome-pigneto': distribution, 'rome-eur': null } };
  expect(selectRentBenchmark(statistics, 'rome-pigneto')).toMatchObject({
    area: 'rome-pigneto',
    sampleSize: 8,
  });
  expect(selectRentBenchmark(statistics, 'rome-eur')).toMatchObject({ area: null, sampleSize: 9 });
  expect(selectRentBenchmark({ citywide: null, byArea: {} }, 'rome-eur')).toBeNull();
});

test.each([
  [299, null, 'suspicious'],
  [300, null, 'low'],
  [199, 'shared', 'suspicious'],
  [299, 'shared', 'low'],
  [430, 'single', 'typical'],
  [570, 'single', 'typical'],
  [571, 'single', 'high'],
])('rent %d with roomType %s is %s', (priceMonthly, roomType, expected) => {
  expect(classifyRent({ priceMonthly, roomType }, distribution)).toBe(expected);
});
