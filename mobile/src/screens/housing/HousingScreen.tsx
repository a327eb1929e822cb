import { countHousingFilters, type HousingFilters } from '@cortile/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaPickerSheet } from '../../components/housing/AreaPickerSheet';
import { HousingFilterSheet } from '../../components/housing/HousingFilterSheet';
import { HousingResults } from '../../components/housing/HousingResults';
import { HousingToolbar } from '../../components/housing/HousingToolbar';
import { AddButton } from '../../components/ui/AddButton';
import { Screen } from '../../components/ui/Screen';
import { SearchButton } from '../../components/ui/SearchBar';
import { SearchHeader } from '../../components/ui/SearchHeader';
import { useHousingSearch } from '../../hooks/housing/useHousingSearch';
import { setHousingCity, updateHousingFilters } from '../../stores/housing/housingSearchStore';
import { getAreaName } from '../../utils/housing/listingText';

export function HousingScreen() {
  const { t } = useTranslation();
  const search = useHousingSearch();
  const [openSheet, setOpenSheet] = useState<'areas' | 'filters' | null>(null);
  const { city, filters } = search;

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
          filterCount={countHousingFilters(filters)}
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
      <HousingResults search={search} />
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
