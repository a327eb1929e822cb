import { findArea, getCityAreas, LISTING_TYPES, toLocalDate } from '@cortile/domain';
import type { City, Listing } from '@cortile/domain';
import { i18n } from '../../locales/i18n';
import { formatShortDate } from '../format';

export function getAreaName(areaId: string): string {
  return findArea(areaId)?.name ?? i18n.t('housing.otherArea');
}

export function getAreaOptions(city: City) {
  return getCityAreas(city).map(({ id }) => ({ value: id, label: getAreaName(id) }));
}

export function getListingTypeOptions() {
  return LISTING_TYPES.map((type) => ({ value: type, label: i18n.t(`housing.types.${type}`) }));
}

export function formatAvailability({ availableFrom, availableTo }: Listing): string {
  const from = formatShortDate(toLocalDate(availableFrom));
  return availableTo
    ? `${from} – ${formatShortDate(toLocalDate(availableTo))}`
    : i18n.t('housing.fromDate', { date: from });
}

export function getListingTypeFilterOptions() {
  return [{ value: null, label: i18n.t('common.all') }, ...getListingTypeOptions()];
}
