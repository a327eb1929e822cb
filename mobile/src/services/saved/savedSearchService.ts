import {
  AppError,
  MAX_SAVED_SEARCH_COUNT,
  MAX_SAVED_SEARCH_TEXT_LENGTH,
  SAVED_SEARCH_IDS,
  toSavedSearchFields,
} from '@cortile/domain';
import type { SavedSearch, SearchCriteria } from '@cortile/domain';
import { doc, limit, orderBy, query, serverTimestamp, where } from 'firebase/firestore';
import { getCollectionReference, runWrite } from '../firebase/firestore';
import { fetchPage, fetchRecords } from '../firebase/queries';

function getSearchCollection(userId: string) {
  return getCollectionReference('users', userId, 'savedSearches');
}

/** The limit is below the page size, so one page holds them all. */
export function fetchSavedSearchPage(userId: string) {
  return fetchPage<SavedSearch>(
    query(getSearchCollection(userId), orderBy('createdAt', 'desc')),
    null,
  );
}

/** Reads at most one document, so that a Housing or Market page does not pay for all ten. */
export async function fetchIsSearchSaved(userId: string, criteriaKey: string): Promise<boolean> {
  const searches = await fetchRecords(
    query(getSearchCollection(userId), where('criteriaKey', '==', criteriaKey), limit(1)),
  );
  return searches.length > 0;
}

/** Does nothing when an equal search is already saved. */
export async function createSavedSearch(userId: string, criteria: SearchCriteria): Promise<void> {
  const textLength = criteria.targetType === 'item' ? criteria.filters.text.length : 0;
  if (textLength > MAX_SAVED_SEARCH_TEXT_LENGTH) {
    throw new AppError(
      'invalid_input',
      `filters.text has length ${textLength}; the maximum is ${MAX_SAVED_SEARCH_TEXT_LENGTH}.`,
      { reason: 'saved.errors.textTooLong' },
    );
  }
  const fields = toSavedSearchFields(criteria);
  await runWrite(async (transaction) => {
    const snapshots = await Promise.all(
      SAVED_SEARCH_IDS.map((id) => transaction.get(doc(getSearchCollection(userId), id))),
    );
    if (snapshots.some((snapshot) => snapshot.get('criteriaKey') === fields.criteriaKey)) return;
    const unusedReference = snapshots.find((snapshot) => !snapshot.exists())?.ref;
    if (!unusedReference) {
      throw new AppError('too_many', `All ${MAX_SAVED_SEARCH_COUNT} search ids are in use.`, {
        reason: 'saved.errors.searchLimit',
      });
    }
    transaction.set(unusedReference, { ...fields, createdAt: serverTimestamp() });
  });
}

/** Ids are reused, so a stale list must not delete the search that now has this id. */
export async function deleteSavedSearch(userId: string, search: SavedSearch): Promise<void> {
  const reference = doc(getSearchCollection(userId), search.id);
  await runWrite(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.get('criteriaKey') === search.criteriaKey) transaction.delete(reference);
  });
}
