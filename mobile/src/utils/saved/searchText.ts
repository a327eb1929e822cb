import { toLocalDate } from '@cortile/domain';
import type { HousingFilters, ItemFilters, MarketFilters, SearchCriteria } from '@cortile/domain';
import { i18n } from '../../locales/i18n';
import { formatEuros, formatShortDate } from '../format';
import { getAreaName } from '../housing/listingText';

function formatPriceRange({ minPrice, maxPrice }: MarketFilters): string {
  if (maxPrice === null) {
    return minPrice ? i18n.t('saved.minPrice', { price: formatEuros(minPrice) }) : '';
  }
  if (maxPrice === 0) return i18n.t('market.free');
  return minPrice
    ? `${formatEuros(minPrice)}–${formatEuros(maxPrice)}`
    : i18n.t('market.upTo', { price: formatEuros(maxPrice) });
}

function describeHousingFilters(filters: HousingFilters) {
  const { type, areaIds, billsIncluded, furnished, moveInDate } = filters;
  return {
    subject: i18n.t(`saved.listingTypes.${type ?? 'any'}`),
    details: [
      billsIncluded && i18n.t('housing.billsIncluded'),
      furnished && i18n.t('housing.furnished'),
      moveInDate && i18n.t('saved.moveIn', { date: formatShortDate(toLocalDate(moveInDate)) }),
      areaIds.map(getAreaName).join(', '),
    ],
  };
}

function describeItemFilters({ text, category }: ItemFilters) {
  const categoryName = category && i18n.t(`market.categories.${category}`);
  return text
    ? { subject: `“${text}”`, details: [categoryName] }
    : { subject: categoryName ?? i18n.t('saved.sections.items'), details: [] };
}

/** `summary` lists the filters that `title` does not name, and can be empty. */
export function describeSearch({ targetType, city, filters }: SearchCriteria) {
  const { subject, details } =
    targetType === 'listing' ? describeHousingFilters(filters) : describeItemFilters(filters);
  return {
    title: i18n.t('saved.searchTitle', { subject, city: i18n.t(`cities.${city}`) }),
    summary: [formatPriceRange(filters), ...details].filter(Boolean).join(' · '),
  };
}
