import {
  getItemPriceBounds,
  ITEM_SORT_FIELDS,
  LISTED_ITEM_STATUSES,
  matchesItemSearchText,
  selectItemSearchToken,
} from '@cortile/domain';
import type { ItemStatus, MarketItem, MarketSearch } from '@cortile/domain';
import { orderBy, query, where } from 'firebase/firestore';
import type { PageCursor } from '../../types/data';
import { getCollectionReference, getDocumentReference } from '../firebase/firestore';
import { buildOwnerQuery } from '../firebase/ownedRecords';
import { fetchPage, observeRecord } from '../firebase/queries';

/** The price range is always sent: an optional range would double the number of indexes. */
export function buildItemSearchQuery(search: MarketSearch) {
  const token = selectItemSearchToken(search.text);
  const priceBounds = getItemPriceBounds(search);
  return query(
    getCollectionReference('marketItems'),
    where('status', 'in', LISTED_ITEM_STATUSES),
    where('city', '==', search.city),
    ...(search.category ? [where('category', '==', search.category)] : []),
    ...(token ? [where('searchTokens', 'array-contains', token)] : []),
    where('price', '>=', priceBounds.min),
    where('price', '<=', priceBounds.max),
    ...ITEM_SORT_FIELDS[search.sort].map(([field, direction]) => orderBy(field, direction)),
  );
}

/** Firestore matches one word of the search text; rows that lack the others are dropped here. */
export async function fetchItemPage(search: MarketSearch, cursor: PageCursor | null) {
  const page = await fetchPage<MarketItem>(buildItemSearchQuery(search), cursor);
  return { ...page, rows: page.rows.filter((item) => matchesItemSearchText(item, search.text)) };
}

export function fetchOwnerItemPage(
  ownerId: string,
  statuses: readonly ItemStatus[],
  cursor: PageCursor | null,
) {
  return fetchPage<MarketItem>(buildOwnerQuery('marketItems', ownerId, statuses), cursor);
}

export function observeItem(itemId: string) {
  return observeRecord<MarketItem>(getDocumentReference('marketItems', itemId));
}
