import { countHousingFilters, EMPTY_HOUSING_FILTERS, toHousingCriteria } from '@cortile/domain';
import type { HousingFilters } from '@cortile/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaPickerSheet } from '../../components/housing/AreaPickerSheet';
import { HousingFilterSheet } from '../../components/housing/HousingFilterSheet';
import { HousingToolbar } from '../../components/housing/HousingToolbar';
import { LISTING_CARD_HEIGHT, renderListingCard } from '../../components/housing/ListingCard';
import { SaveSearchBar } from '../../components/saved/SaveSearchBar';
import { AddButton } from '../../components/ui/AddButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SearchButton } from '../../components/ui/SearchBar';
import { SearchHeader } from '../../components/ui/SearchHeader';
import { useHousingSearch } from '../../hooks/housing/useHousingSearch';
import { useListings } from '../../hooks/housing/useListings';
import { setHousingCity, updateHousingFilters } from '../../stores/housing/housingSearchStore';
import { getAreaName } from '../../utils/housing/listingText';

export function HousingScreen() {
  const { t } = useTranslation();
  const search = useHousingSearch();
  const listings = useListings(search);
  const [openSheet, setOpenSheet] = useState<'areas' | 'filters' | null>(null);
  const { city, filters } = search;
  const filterCount = countHousingFilters(filters);
  const canSaveSearch = filterCount > 0 || listings.data?.length === 0;
  const clearAction = {
    label: t('common.clearFilters'),
    onPress: () => updateHousingFilters(EMPTY_HOUSING_FILTERS),
  };

  function handleApply(changes: Partial<HousingFilters>) {
    setOpenSheet(null);
    updateHousingFilters(changes);
  }

  return (
    <Screen
      header={
        <SearchHeader
          title={t('tabs.housing')}
          city={city}
          filterCount={filterCount}
          onCityChange={setHousingCity}
          onOpenFilters={() => setOpenSheet('filters')}
        >
          <SearchButton
            placeholder={t('housing.searchArea')}
            value={filters.areaIds.map(getAreaName).join(', ')}
            onPress={() => setOpenSheet('areas')}
          />
        </SearchHeader>
      }
    >
      <HousingToolbar search={search} />
      <PagedList
        key={JSON.stringify(search)}
        list={listings}
        renderRow={renderListingCard}
        rowHeight={LISTING_CARD_HEIGHT}
        gridColumnCount={1}
        header={canSaveSearch ? <SaveSearchBar criteria={toHousingCriteria(search)} /> : undefined}
        emptyState={{
          icon: 'home-outline',
          title: t('housing.emptyTitle'),
          message: t(filterCount > 0 ? 'housing.emptyFilteredMessage' : 'housing.emptyMessage'),
          action: filterCount > 0 ? clearAction : undefined,
        }}
      />
      <AddButton label={t('housing.post')} onPress={() => router.push('/listings/new')} isWide />
      {openSheet === 'areas' && (
        <AreaPickerSheet
          city={city}
          initialAreaIds={filters.areaIds}
          onClose={(areaIds) => handleApply({ areaIds })}
        />
      )}
      {openSheet === 'filters' && (
        <HousingFilterSheet
          search={search}
          onApply={handleApply}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
