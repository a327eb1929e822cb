import { LISTING_LIMITS, LISTING_SORT_FIELDS, OPEN_ENDED_DATE } from '@cortile/domain';
import type { HousingSearch, Listing, ListingStatus } from '@cortile/domain';
import { getCountFromServer, limit, orderBy, query, where } from 'firebase/firestore';
import type { PageCursor } from '../../types/data';
import { getCollectionReference, getDocumentReference } from '../firebase/firestore';
import { buildOwnerQuery } from '../firebase/ownedRecords';
import { fetchPage, observeRecord } from '../firebase/queries';

/** One billed read covers this many counted entries. */
export const MAX_LISTING_COUNT = 1000;

const EARLIEST_DATE = '2000-01-01';

/** The three ranges are always sent: each optional range would double the number of indexes. */
function buildSearchQuery({ city, filters, sort }: HousingSearch) {
  const optionalFilters = [
    filters.type !== null && where('type', '==', filters.type),
    filters.areaIds.length > 0 && where('area', 'in', filters.areaIds),
    filters.billsIncluded && where('billsIncluded', '==', true),
    filters.furnished && where('furnished', '==', true),
  ];
  return query(
    getCollectionReference('housingListings'),
    where('status', '==', 'active'),
    where('city', '==', city),
    ...optionalFilters.filter((filter) => filter !== false),
    where('priceMonthly', '>=', filters.minPrice ?? 0),
    where('priceMonthly', '<=', filters.maxPrice ?? LISTING_LIMITS.priceMonthly.max),
    where('availableFrom', '<=', filters.moveInDate ?? OPEN_ENDED_DATE),
    where('effectiveAvailableTo', '>', filters.moveInDate ?? EARLIEST_DATE),
    ...LISTING_SORT_FIELDS[sort].map(([field, direction]) => orderBy(field, direction)),
  );
}

export function fetchListingPage(search: HousingSearch, cursor: PageCursor | null) {
  return fetchPage<Listing>(buildSearchQuery(search), cursor);
}

export async function fetchListingCount(search: HousingSearch): Promise<number> {
  const countQuery = query(buildSearchQuery(search), limit(MAX_LISTING_COUNT));
  return (await getCountFromServer(countQuery)).data().count;
}

export function fetchOwnerListingPage(
  ownerId: string,
  statuses: readonly ListingStatus[],
  cursor: PageCursor | null,
) {
  return fetchPage<Listing>(buildOwnerQuery('housingListings', ownerId, statuses), cursor);
}

export function observeListing(listingId: string) {
  return observeRecord<Listing>(getDocumentReference('housingListings', listingId));
}
