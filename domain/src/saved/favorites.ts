export const SAVED_TARGET_COLLECTIONS = {
  listing: 'housingListings',
  item: 'marketItems',
} as const;

export type SavedTargetType = keyof typeof SAVED_TARGET_COLLECTIONS;

/** For each target type. */
export const MAX_FAVORITE_COUNT = 500;

/**
 * `users/{uid}/favorites/{targetType}`. One document holds every id, oldest first, so the favourite
 * states of a page cost one read.
 */
export type Favorites = { id: SavedTargetType; targetIds: string[] };
