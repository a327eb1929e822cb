import {
  areMatchersEqual,
  createItemMatcher,
  createListingMatcher,
  matchesSavedSearch,
  toRecord,
  toRecordOrNull,
} from '@cortile/domain';
import type { Listing, MarketItem, SavedSearch, SearchMatcher } from '@cortile/domain';
import { defineWriteTrigger } from '../common/defineTrigger';
import { forEachPage } from '../common/paging';
import type { Services } from '../common/services';
import { createNotification } from '../notifications/createNotification';
import { buildCandidateQueries } from './candidateSearches';

async function notifyNewMatches(
  services: Services,
  target: Listing | MarketItem,
  matcher: SearchMatcher,
  previousMatcher: SearchMatcher | null,
) {
  // The id names no search and no event, so each user gets one entry for each target.
  const notification = {
    id: `searchMatched_${matcher.targetType}_${target.id}`,
    kind: 'searchMatched',
    actorId: target.ownerId,
    targetType: matcher.targetType,
    targetId: target.id,
    subject: target.title,
  } as const;
  // A search saved after the owner's last write already listed the target when it was saved.
  const isNewMatch = (search: SavedSearch) =>
    search.createdAt <= target.updatedAt &&
    matchesSavedSearch(matcher, search) &&
    !matchesSavedSearch(previousMatcher, search);

  for (const query of buildCandidateQueries(services.db, matcher)) {
    await forEachPage(query, (documents) => {
      const userIds = documents
        .filter((document) => isNewMatch(toRecord<SavedSearch>(document)))
        .flatMap((document) => document.ref.parent.parent?.id ?? []);
      return Promise.all(
        [...new Set(userIds)].map((userId) => createNotification(services, userId, notification)),
      );
    });
  }
}

/** A target becomes a match when it is posted, reopened, or edited into a search's results. */
function defineMatchTrigger<Target extends Listing | MarketItem>(
  document: string,
  createMatcher: (target: Target) => SearchMatcher | null,
) {
  return defineWriteTrigger<Target>(document, async (services, { reference, before, after }) => {
    const previousMatcher = before && createMatcher(before);
    const eventMatcher = after && createMatcher(after);
    if (!eventMatcher || areMatchersEqual(previousMatcher, eventMatcher)) return;
    // A late event must not announce a target that has since been changed, hidden or deleted.
    const target = toRecordOrNull<Target>(await reference.get());
    const matcher = target && createMatcher(target);
    if (matcher) await notifyNewMatches(services, target, matcher, previousMatcher);
  });
}

export const notifyListingMatches = defineMatchTrigger(
  'housingListings/{listingId}',
  createListingMatcher,
);

export const notifyItemMatches = defineMatchTrigger('marketItems/{itemId}', createItemMatcher);
