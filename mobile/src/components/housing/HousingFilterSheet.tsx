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
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { FormAmountField, FormChipField, FormDateField, FormSwitchField } from '../ui/FormFields';
import { Sheet } from '../ui/Sheet';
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
    <Sheet title={t('common.filters')} onClose={onClose}>
      <Row gap={12} align="flex-start">
        <Column grow>
          <FormAmountField form={form} name="minPrice" label={t('housing.minRent')} />
        </Column>
        <Column grow>
          <FormAmountField form={form} name="maxPrice" label={t('housing.maxRent')} />
        </Column>
      </Row>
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
      <Row gap={8}>
        <Button
          variant="outlined"
          label={t('common.clear')}
          onPress={() => form.reset(toHousingFiltersFormValues(EMPTY_HOUSING_FILTERS))}
        />
        <Button label={applyLabel} onPress={form.handleSubmit(onApply)} grow />
      </Row>
    </Sheet>
  );
}
