import { LISTING_SORTS, type HousingSearch } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { setHousingSort, updateHousingFilters } from '../../stores/housing/housingSearchStore';
import { getListingTypeFilterOptions } from '../../utils/housing/listingText';
import { ListToolbar } from '../ui/ListToolbar';

export function HousingToolbar({ search }: Readonly<{ search: HousingSearch }>) {
  const { t } = useTranslation();
  return (
    <ListToolbar
      filter={{
        label: t('housing.type'),
        options: getListingTypeFilterOptions(),
        value: search.filters.type,
        onChange: (type) => updateHousingFilters({ type }),
      }}
      sort={{
        label: t('housing.sort'),
        options: LISTING_SORTS.map((value) => ({ value, label: t(`housing.sorts.${value}`) })),
        value: search.sort,
        onChange: setHousingSort,
      }}
    />
  );
}
