import { LISTING_SORTS, type HousingSearch } from '@cortile/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setHousingSort, updateHousingFilters } from '../../stores/housing/housingSearchStore';
import { getListingTypeFilterOptions } from '../../utils/housing/listingText';
import { IconButton } from '../ui/IconButton';
import { ListToolbar } from '../ui/ListToolbar';
import { SelectSheet } from '../ui/SelectSheet';

export function HousingToolbar({ search }: Readonly<{ search: HousingSearch }>) {
  const { t } = useTranslation();
  const [isSortOpen, setIsSortOpen] = useState(false);
  const sortName = t(`housing.sorts.${search.sort}`);
  return (
    <ListToolbar
      label={t('housing.type')}
      options={getListingTypeFilterOptions()}
      value={search.filters.type}
      onChange={(type) => updateHousingFilters({ type })}
    >
      <IconButton
        icon="swap-vertical"
        variant={search.sort === 'newest' ? 'plain' : 'muted'}
        color="accentText"
        label={`${t('housing.sort')}: ${sortName}`}
        onPress={() => setIsSortOpen(true)}
      />
      {isSortOpen && (
        <SelectSheet
          title={t('housing.sort')}
          options={LISTING_SORTS.map((sort) => ({
            value: sort,
            label: t(`housing.sorts.${sort}`),
          }))}
          value={search.sort}
          onChange={setHousingSort}
          onClose={() => setIsSortOpen(false)}
        />
      )}
    </ListToolbar>
  );
}
