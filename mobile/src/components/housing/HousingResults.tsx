import { countHousingFilters, EMPTY_HOUSING_FILTERS, toHousingCriteria } from '@cortile/domain';
import type { HousingSearch } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useListings } from '../../hooks/housing/useListings';
import { updateHousingFilters } from '../../stores/housing/housingSearchStore';
import { SaveSearchBar } from '../saved/SaveSearchBar';
import { PagedList } from '../ui/PagedList';
import { LISTING_CARD_HEIGHT, renderListingCard } from './ListingCard';

/** Holds the query, so that fetching a page does not re-render the screen's header and toolbar. */
export function HousingResults({ search }: Readonly<{ search: HousingSearch }>) {
  const { t } = useTranslation();
  const listings = useListings(search);
  const isFiltered = countHousingFilters(search.filters) > 0;
  const canSaveSearch = isFiltered || listings.data?.length === 0;
  const clearAction = {
    label: t('common.clearFilters'),
    onPress: () => updateHousingFilters(EMPTY_HOUSING_FILTERS),
  };
  return (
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
        message: t(isFiltered ? 'housing.emptyFilteredMessage' : 'housing.emptyMessage'),
        action: isFiltered ? clearAction : undefined,
      }}
    />
  );
}
