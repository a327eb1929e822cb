import type { ListingContent } from './listing';

const MIN_RENT_SAMPLE_SIZE = 8;

// Bins are fractions of the median, so that an outlier cannot stretch the axis. The median is in
// the middle bin, and the first and last bins are open-ended.
const BIN_COUNT = 13;
const MEDIAN_BIN_INDEX = (BIN_COUNT - 1) / 2;
const BIN_WIDTH_RATIO = 0.08;

// A bed in a shared room is compared with whole rooms, so a lower rent is normal for it.
const SUSPICIOUS_RENT_RATIOS = { single: 0.6, shared: 0.4 };

export type RentDistribution = {
  sampleSize: number;
  lowerQuartile: number;
  median: number;
  upperQuartile: number;
  binCounts: number[];
};

/** `rentStatistics/{city}-{type}`. A sample under `MIN_RENT_SAMPLE_SIZE` has no distribution. */
export type RentStatistics = {
  id: string;
  citywide: RentDistribution | null;
  byArea: Record<string, RentDistribution | null>;
  updatedAt: number;
};

/** `area` is null when the sample is the whole city. */
export type RentBenchmark = RentDistribution & { area: string | null };

export type RentLevel = 'suspicious' | 'low' | 'typical' | 'high';

export function getRentStatisticsId({ city, type }: Pick<ListingContent, 'city' | 'type'>): string {
  return `${city}-${type}`;
}

export function getRentBinIndex(rent: number, median: number): number {
  const index = MEDIAN_BIN_INDEX + Math.round((rent / median - 1) / BIN_WIDTH_RATIO);
  return Math.min(Math.max(index, 0), BIN_COUNT - 1);
}

/** Interpolates between the two nearest ranks, and rounds to whole euros. */
function computeQuantile(sortedRents: readonly number[], fraction: number): number {
  const rank = (sortedRents.length - 1) * fraction;
  const [lower = 0, upper = lower] = sortedRents.slice(Math.floor(rank), Math.floor(rank) + 2);
  return Math.round(lower + (upper - lower) * (rank % 1));
}

export function computeRentDistribution(rents: readonly number[]): RentDistribution | null {
  if (rents.length < MIN_RENT_SAMPLE_SIZE) return null;
  const sortedRents = [...rents].sort((first, second) => first - second);
  const median = computeQuantile(sortedRents, 0.5);
  const binIndexes = rents.map((rent) => getRentBinIndex(rent, median));
  return {
    sampleSize: rents.length,
    lowerQuartile: computeQuantile(sortedRents, 0.25),
    median,
    upperQuartile: computeQuantile(sortedRents, 0.75),
    binCounts: Array.from(
      { length: BIN_COUNT },
      (_value, binIndex) => binIndexes.filter((index) => index === binIndex).length,
    ),
  };
}

/** The area's distribution, or else the city's, or else null. */
export function selectRentBenchmark(
  { byArea, citywide }: RentStatistics,
  area: string,
): RentBenchmark | null {
  const areaDistribution = byArea[area];
  if (areaDistribution) return { ...areaDistribution, area };
  return citywide && { ...citywide, area: null };
}

export function classifyRent(
  { priceMonthly, roomType }: Pick<ListingContent, 'priceMonthly' | 'roomType'>,
  { lowerQuartile, median, upperQuartile }: RentDistribution,
): RentLevel {
  if (priceMonthly < median * SUSPICIOUS_RENT_RATIOS[roomType ?? 'single']) return 'suspicious';
  if (priceMonthly < lowerQuartile) return 'low';
  return priceMonthly > upperQuartile ? 'high' : 'typical';
}
