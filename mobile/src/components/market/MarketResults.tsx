import { countMarketFilters, toMarketCriteria, type MarketSearch } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useItems } from '../../hooks/market/useItems';
import { clearMarketSearch } from '../../stores/market/marketSearchStore';
import { SaveSearchBar } from '../saved/SaveSearchBar';
import { PagedList } from '../ui/PagedList';
import { ITEM_CARD_HEIGHT, renderItemCard } from './ItemCard';

type Props = Readonly<{ search: MarketSearch; inputText: string }>;

/** Holds the query, so that fetching a page does not re-render the screen's header and toolbar. */
export function MarketResults({ search, inputText }: Props) {
  const { t } = useTranslation();
  const items = useItems(search);
  const isFiltered =
    countMarketFilters(search) > 0 || search.text !== '' || search.category !== null;
  const canSaveSearch = isFiltered || items.data?.length === 0;
  const criteria = toMarketCriteria({ ...search, text: inputText });
  const clearAction = { label: t('common.clearFilters'), onPress: clearMarketSearch };
  return (
    <PagedList
      scrollResetKey={JSON.stringify(search)}
      list={items}
      renderRow={renderItemCard}
      rowHeight={ITEM_CARD_HEIGHT}
      gridColumnCount={2}
      header={canSaveSearch ? <SaveSearchBar criteria={criteria} /> : undefined}
      emptyState={{
        icon: 'pricetags-outline',
        title: t(isFiltered ? 'market.emptyFilteredTitle' : 'market.emptyTitle'),
        message: t(isFiltered ? 'market.emptyFilteredMessage' : 'market.emptyMessage'),
        action: isFiltered ? clearAction : undefined,
      }}
    />
  );
}
