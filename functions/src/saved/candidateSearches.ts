import type { SearchMatcher } from '@cortile/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';

/** Firestore's limit on the values of an `array-contains-any` filter. */
const MAX_KEYS_PER_QUERY = 30;

/**
 * The queries for the saved searches that pass every indexed filter. A result can fail to match
 * only by its move-in date, or by a word other than its longest.
 */
export function buildCandidateQueries(db: Firestore, { matchKeys, price }: SearchMatcher): Query[] {
  return Array.from({ length: Math.ceil(matchKeys.length / MAX_KEYS_PER_QUERY) }, (_, index) => {
    const keys = matchKeys.slice(index * MAX_KEYS_PER_QUERY, (index + 1) * MAX_KEYS_PER_QUERY);
    return db
      .collectionGroup('savedSearches')
      .where('matchKeys', 'array-contains-any', keys)
      .where('priceBounds.max', '>=', price)
      .where('priceBounds.min', '<=', price)
      .orderBy('priceBounds.max')
      .orderBy('priceBounds.min');
  });
}
