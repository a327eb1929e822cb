import type { MarketSearch } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { updateMarketSearch } from '../../stores/market/marketSearchStore';
import { getCategoryOptions } from '../../utils/market/itemText';
import { ListToolbar } from '../ui/ListToolbar';

export function MarketToolbar({ search }: Readonly<{ search: MarketSearch }>) {
  const { t } = useTranslation();
  return (
    <ListToolbar
      label={t('market.category')}
      options={[{ value: null, label: t('common.all') }, ...getCategoryOptions()]}
      value={search.category}
      onChange={(category) => updateMarketSearch({ category })}
    />
  );
}
