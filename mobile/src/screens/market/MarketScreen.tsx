import { countMarketFilters, type MarketFiltersWithSort } from '@cortile/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MarketFilterSheet } from '../../components/market/MarketFilterSheet';
import { MarketResults } from '../../components/market/MarketResults';
import { MarketToolbar } from '../../components/market/MarketToolbar';
import { AddButton } from '../../components/ui/AddButton';
import { Screen } from '../../components/ui/Screen';
import { SearchBar } from '../../components/ui/SearchBar';
import { SearchHeader } from '../../components/ui/SearchHeader';
import { useMarketSearch } from '../../hooks/market/useMarketSearch';
import { updateMarketSearch } from '../../stores/market/marketSearchStore';

export function MarketScreen() {
  const { t } = useTranslation();
  const { search, inputText } = useMarketSearch();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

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
          filterCount={countMarketFilters(search)}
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
      <MarketResults search={search} inputText={inputText} />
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
