import { countMarketFilters, toMarketCriteria, type MarketFiltersWithSort } from '@cortile/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ITEM_CARD_HEIGHT, renderItemCard } from '../../components/market/ItemCard';
import { MarketFilterSheet } from '../../components/market/MarketFilterSheet';
import { MarketToolbar } from '../../components/market/MarketToolbar';
import { SaveSearchBar } from '../../components/saved/SaveSearchBar';
import { AddButton } from '../../components/ui/AddButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SearchBar } from '../../components/ui/SearchBar';
import { SearchHeader } from '../../components/ui/SearchHeader';
import { useItems } from '../../hooks/market/useItems';
import { useMarketSearch } from '../../hooks/market/useMarketSearch';
import { clearMarketSearch, updateMarketSearch } from '../../stores/market/marketSearchStore';

export function MarketScreen() {
  const { t } = useTranslation();
  const { search, inputText } = useMarketSearch();
  const items = useItems(search);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const filterCount = countMarketFilters(search);
  const isFiltered = filterCount > 0 || search.text !== '' || search.category !== null;
  const canSaveSearch = isFiltered || items.data?.length === 0;
  const criteria = toMarketCriteria({ ...search, text: inputText });
  const clearAction = { label: t('common.clearFilters'), onPress: clearMarketSearch };

  function handleApply(filters: MarketFiltersWithSort) {
    setIsFilterSheetOpen(false);
    updateMarketSearch(filters);
  }

  return (
    <Screen
      header={
        <SearchHeader
          title={t('tabs.market')}
          city={search.city}
          filterCount={filterCount}
          onCityChange={(city) => updateMarketSearch({ city })}
          onOpenFilters={() => setIsFilterSheetOpen(true)}
        >
          <SearchBar
            placeholder={t('market.searchPlaceholder')}
            value={inputText}
            onChange={(text) => updateMarketSearch({ text })}
          />
        </SearchHeader>
      }
    >
      <MarketToolbar search={search} />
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
      <AddButton label={t('market.sell')} onPress={() => router.push('/items/new')} isWide />
      {isFilterSheetOpen && (
        <MarketFilterSheet
          filters={search}
          onApply={handleApply}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
