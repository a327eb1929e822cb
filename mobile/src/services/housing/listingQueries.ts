import { LISTING_SORT_FIELDS } from '@cortile/domain';
import type { HousingSearch, Listing, ListingStatus } from '@cortile/domain';
import { getCountFromServer, limit, orderBy, query, where } from 'firebase/firestore';
import type { PageCursor } from '../../types/data';
import { getCollectionReference, getDocumentReference } from '../firebase/firestore';
import { buildOwnerQuery } from '../firebase/ownedRecords';
import { fetchPage, observeRecord } from '../firebase/queries';

/** One billed read covers this many counted entries. */
export const MAX_LISTING_COUNT = 1000;

/**
 * Firestore's limit on filters plus sort orders. It counts the disjunctive normal form, in which
 * every filter repeats for each area.
 */
const MAX_QUERY_COMPONENTS = 100;

/** Every filter but the areas. The ranges are on sort fields, so they need no index of their own. */
function buildFilters({ city, filters }: HousingSearch) {
  const { type, billsIncluded, furnished, minPrice, maxPrice, moveInDate } = filters;
  return [
    where('status', '==', 'active'),
    where('city', '==', city),
    type !== null && where('type', '==', type),
    billsIncluded && where('billsIncluded', '==', true),
    furnished && where('furnished', '==', true),
    minPrice !== null && where('priceMonthly', '>=', minPrice),
    maxPrice !== null && where('priceMonthly', '<=', maxPrice),
    moveInDate !== null && where('availableFrom', '<=', moveInDate),
    moveInDate !== null && where('effectiveAvailableTo', '>', moveInDate),
  ].filter((filter) => filter !== false);
}

function buildSearchQuery(search: HousingSearch, areaIds: readonly string[]) {
  return query(
    getCollectionReference('housingListings'),
    ...buildFilters(search),
    ...(areaIds.length > 0 ? [where('area', 'in', areaIds)] : []),
    ...LISTING_SORT_FIELDS[search.sort].map(([field, direction]) => orderBy(field, direction)),
  );
}

/** The areas of `search`, in chunks that each fit one query. No areas give one empty chunk. */
function splitAreaIds(search: HousingSearch): string[][] {
  const { areaIds } = search.filters;
  // The document id is an implicit last sort order, and the area is one more filter.
  const sortCount = LISTING_SORT_FIELDS[search.sort].length + 1;
  const size = Math.floor((MAX_QUERY_COMPONENTS - sortCount) / (buildFilters(search).length + 1));
  return Array.from({ length: Math.ceil(areaIds.length / size) || 1 }, (_value, index) =>
    areaIds.slice(index * size, (index + 1) * size),
  );
}

/** When the areas do not fit one query, it reads the whole city and drops the other areas' rows. */
export async function fetchListingPage(search: HousingSearch, cursor: PageCursor | null) {
  const { areaIds } = search.filters;
  if (splitAreaIds(search).length === 1) {
    return fetchPage<Listing>(buildSearchQuery(search, areaIds), cursor);
  }
  const page = await fetchPage<Listing>(buildSearchQuery(search, []), cursor);
  return { ...page, rows: page.rows.filter(({ area }) => areaIds.includes(area)) };
}

export async function fetchListingCount(search: HousingSearch): Promise<number> {
  const snapshots = await Promise.all(
    splitAreaIds(search).map((areaIds) =>
      getCountFromServer(query(buildSearchQuery(search, areaIds), limit(MAX_LISTING_COUNT))),
    ),
  );
  const count = snapshots.reduce((sum, snapshot) => sum + snapshot.data().count, 0);
  return Math.min(count, MAX_LISTING_COUNT);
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
