import {
  MAX_FAVORITE_COUNT,
  MAX_SAVED_SEARCH_COUNT,
  MAX_SAVED_SEARCH_TEXT_LENGTH,
} from '@cortile/domain';

export const saved = {
  title: 'Saved',
  sections: { listings: 'Listings', items: 'Items', searches: 'Searches' },
  addFavorite: 'Add to favourites',
  removeFavorite: 'Remove from favourites',
  noListings: 'No saved places',
  noListingsMessage: 'Tap the heart on a place to find it here and compare it with others.',
  noItems: 'No saved items',
  noItemsMessage: 'Tap the heart on an item to find it here later.',
  noSearches: 'No saved searches',
  noSearchesMessage:
    'Choose a filter in Housing or Market and tap “Save search”. We’ll tell you about each new match.',
  browseHousing: 'Browse Housing',
  savePrompt: 'Get alerts for new matches',
  offlinePrompt: 'Saving needs a connection',
  saveSearch: 'Save search',
  searchSaved: 'Search saved. We’ll keep you posted.',
  manageSearches: 'Manage',
  searchUsage: '{{searchCount}} of {{max}} searches. New matches arrive in Notifications.',
  searchTitle: '{{subject}} in {{city}}',
  listingTypes: { any: 'Places', room: 'Rooms', flat: 'Flats', takeover: 'Takeovers' },
  minPrice: 'From {{price}}',
  moveIn: 'Move in {{date}}',
  deleteSearch: 'Delete search: {{title}}',
  deleteSearchTitle: 'Delete this search?',
  deleteSearchMessage: '{{title}}: you’ll no longer be told about new matches.',
  searchDeleted: 'Search deleted',
  errors: {
    favoriteLimit: `You can keep up to ${MAX_FAVORITE_COUNT} favourites. Remove some in Saved first.`,
    searchLimit: `You can save up to ${MAX_SAVED_SEARCH_COUNT} searches. Delete one in Profile › Saved first.`,
    textTooLong: `Shorten the search to ${MAX_SAVED_SEARCH_TEXT_LENGTH} characters to save it.`,
  },
};
