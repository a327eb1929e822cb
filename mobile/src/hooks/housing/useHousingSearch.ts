import { findArea, type HousingSearch } from '@cortile/domain';
import { useMemo } from 'react';
import { useHousingSearchStore } from '../../stores/housing/housingSearchStore';
import { useCurrentUser } from '../profile/useCurrentUser';

/** Areas chosen in the other city do not apply. */
export function useHousingSearch(): HousingSearch {
  const homeCity = useCurrentUser().city;
  const { city: chosenCity, filters, sort } = useHousingSearchStore();
  const city = chosenCity ?? homeCity;
  return useMemo(() => {
    const areaIds = filters.areaIds.filter((areaId) => findArea(areaId)?.city === city);
    return { city, sort, filters: { ...filters, areaIds } };
  }, [city, filters, sort]);
}
