import {
  EMPTY_MARKET_FILTERS,
  marketFiltersFormSchema,
  toMarketFiltersFormValues,
  type MarketFiltersWithSort,
} from '@cortile/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { formatEuros } from '../../utils/format';
import { getItemSortOptions } from '../../utils/market/itemText';
import { ChipGroup } from '../ui/ChipGroup';
import { FilterSheet } from '../ui/FilterSheet';
import { FormChipField } from '../ui/FormFields';

const MAX_PRICE_PRESETS = [0, 10, 25, 50, 100];

type Props = Readonly<{
  filters: MarketFiltersWithSort;
  onApply: (filters: MarketFiltersWithSort) => void;
  onClose: () => void;
}>;

export function MarketFilterSheet({ filters, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(marketFiltersFormSchema, toMarketFiltersFormValues(filters));
  const { minPrice, maxPrice, sort } = useWatch({ control: form.control });
  const presets = MAX_PRICE_PRESETS.map((euros) => ({
    value: String(euros),
    label: euros === 0 ? t('market.free') : t('market.upTo', { price: formatEuros(euros) }),
  }));
  return (
    <FilterSheet
      form={form}
      emptyValues={toMarketFiltersFormValues({ ...EMPTY_MARKET_FILTERS, sort: 'newest' })}
      priceLabels={{ minPrice: t('market.minPrice'), maxPrice: t('market.maxPrice') }}
      applyLabel={t('market.showItems')}
      onApply={onApply}
      onClose={onClose}
    >
      <ChipGroup
        label={t('market.price')}
        options={presets}
        value={minPrice ? undefined : maxPrice}
        onChange={(preset) => form.reset({ minPrice: '', maxPrice: preset, sort })}
      />
      <FormChipField
        form={form}
        name="sort"
        label={t('market.sort')}
        options={getItemSortOptions()}
      />
    </FilterSheet>
  );
}
