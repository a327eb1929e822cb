import {
  EMPTY_HOUSING_FILTERS,
  housingFiltersFormSchema,
  toHousingFiltersFormValues,
} from '@cortile/domain';
import type { HousingFilters, HousingSearch } from '@cortile/domain';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useListingCount } from '../../hooks/housing/useListings';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getListingTypeFilterOptions } from '../../utils/housing/listingText';
import { FilterSheet } from '../ui/FilterSheet';
import { FormChipField, FormDateField, FormSwitchField } from '../ui/FormFields';
import { AreaFilterField } from './AreaFilterField';

type Props = Readonly<{
  search: HousingSearch;
  onApply: (filters: HousingFilters) => void;
  onClose: () => void;
}>;

export function HousingFilterSheet({ search, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(housingFiltersFormSchema, toHousingFiltersFormValues(search.filters));
  const values = useWatch({ control: form.control });
  const draftSearch = useMemo(() => {
    const result = v.safeParse(housingFiltersFormSchema, values);
    return result.success ? { ...search, filters: result.output } : null;
  }, [search, values]);
  const results = useListingCount(draftSearch);
  const applyLabel = results
    ? t(results.isCapped ? 'housing.showCapped' : 'housing.showCount', { count: results.count })
    : t('housing.showPlaces');

  return (
    <FilterSheet
      form={form}
      emptyValues={toHousingFiltersFormValues(EMPTY_HOUSING_FILTERS)}
      priceLabels={{ minPrice: t('housing.minRent'), maxPrice: t('housing.maxRent') }}
      applyLabel={applyLabel}
      onApply={onApply}
      onClose={onClose}
    >
      <AreaFilterField
        city={search.city}
        areaIds={values.areaIds ?? []}
        onChange={(areaIds) => form.setValue('areaIds', areaIds)}
      />
      <FormChipField
        form={form}
        name="type"
        label={t('housing.type')}
        options={getListingTypeFilterOptions()}
      />
      <FormSwitchField form={form} name="billsIncluded" label={t('housing.billsIncluded')} />
      <FormSwitchField form={form} name="furnished" label={t('housing.furnished')} />
      <FormDateField
        form={form}
        name="moveInDate"
        label={t('housing.availableFrom')}
        placeholder={t('housing.anyDate')}
        isClearable
      />
    </FilterSheet>
  );
}
