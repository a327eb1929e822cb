import { PAGE_SIZE, SAVED_TARGET_COLLECTIONS } from '@cortile/domain';
import type { Favorites, SavedTargetType } from '@cortile/domain';
import { arrayRemove, arrayUnion, type FieldValue } from 'firebase/firestore';
import type { Page, PageCursor } from '../../types/data';
import { toAppError } from '../../utils/toAppError';
import { getDocumentReference, runWrite } from '../firebase/firestore';
import { fetchRecord } from '../firebase/queries';

function getFavoritesReference(userId: string, targetType: SavedTargetType) {
  return getDocumentReference('users', userId, 'favorites', targetType);
}

/** Array transforms need no read, so concurrent changes to different targets never conflict. */
async function updateFavorites(userId: string, targetType: SavedTargetType, targetIds: FieldValue) {
  const reference = getFavoritesReference(userId, targetType);
  await runWrite((transaction) => transaction.set(reference, { targetIds }, { merge: true }));
}

/** Most recently saved first. */
export async function fetchFavoriteIds(userId: string, targetType: SavedTargetType) {
  const favorites = await fetchRecord<Favorites>(getFavoritesReference(userId, targetType));
  return favorites?.targetIds.reverse() ?? [];
}

export function saveFavorite(
  userId: string,
  targetType: SavedTargetType,
  targetId: string,
  isFavorite: boolean,
): Promise<void> {
  return updateFavorites(userId, targetType, (isFavorite ? arrayUnion : arrayRemove)(targetId));
}

/** Null for a deleted target. Undefined for a hidden or blocked one, which can return. */
async function fetchTarget<Row extends { id: string }>(targetType: SavedTargetType, id: string) {
  try {
    return await fetchRecord<Row>(getDocumentReference(SAVED_TARGET_COLLECTIONS[targetType], id));
  } catch (error) {
    if (toAppError(error).code === 'not_allowed') return undefined;
    throw error;
  }
}

/**
 * Gets each target by id, because the rules let no query list what is taken or sold. Deleted targets
 * are removed from the favourites. The cursor is the list of the remaining ids.
 */
export async function fetchFavoritePage<Row extends { id: string }>(
  userId: string,
  targetType: SavedTargetType,
  cursor: PageCursor | null,
): Promise<Page<Row>> {
  const ids = (cursor as string[] | null) ?? (await fetchFavoriteIds(userId, targetType));
  const pageIds = ids.slice(0, PAGE_SIZE);
  const targets = await Promise.all(pageIds.map((id) => fetchTarget<Row>(targetType, id)));
  const deletedIds = pageIds.filter((_, index) => targets[index] === null);
  if (deletedIds.length > 0) await updateFavorites(userId, targetType, arrayRemove(...deletedIds));
  return {
    rows: targets.flatMap((target) => target ?? []),
    nextCursor: ids.length > PAGE_SIZE ? ids.slice(PAGE_SIZE) : null,
  };
}
