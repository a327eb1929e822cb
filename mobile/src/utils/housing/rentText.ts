import type { CostTotal, ListingContent, RentBenchmark } from '@cortile/domain';
import { i18n } from '../../locales/i18n';
import { formatEuros } from '../format';
import { getAreaName } from './listingText';

export function formatCostTotal({ amount, isComplete }: CostTotal): string {
  const amountText = formatEuros(amount);
  return isComplete ? amountText : i18n.t('housing.costs.atLeast', { amount: amountText });
}

/** The interquartile range and its sample, worded once for the detail and the editor. */
export function formatRentRange(
  { area, sampleSize, lowerQuartile, upperQuartile }: RentBenchmark,
  { city, type }: Pick<ListingContent, 'city' | 'type'>,
): string {
  return i18n.t('housing.comparison.range', {
    range: [...new Set([lowerQuartile, upperQuartile])].map(formatEuros).join('–'),
    sample: i18n.t(`housing.comparison.samples.${type}`, { sampleSize }),
    location: area === null ? i18n.t(`housing.comparison.cities.${city}`) : getAreaName(area),
  });
}
