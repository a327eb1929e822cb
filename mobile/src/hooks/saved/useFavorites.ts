import { AppError, MAX_FAVORITE_COUNT, type SavedTargetType } from '@cortile/domain';
import { onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchFavoritePage, saveFavorite } from '../../services/saved/favoriteService';
import { useUserId } from '../auth/useUserId';
import { useOptimisticToggle } from '../useOptimisticToggle';
import { usePagedList } from '../usePagedList';
import type { OwnedRow } from '../useVisibilityFilter';
import { getFavoriteIdsOptions, getFavoriteListKey, updateFavoriteList } from './favoriteCache';

export function useFavorites<Row extends OwnedRow>(targetType: SavedTargetType) {
  const userId = useUserId();
  return usePagedList(getFavoriteListKey(targetType), (cursor) =>
    fetchFavoritePage<Row>(userId, targetType, cursor),
  );
}

export function useFavorite(targetType: SavedTargetType, targetId: string) {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const idsOptions = getFavoriteIdsOptions(userId, targetType);
  const { data: isSaved = false } = useQuery({
    ...idsOptions,
    select: (ids) => ids.includes(targetId),
  });

  async function saveState(isFavorite: boolean) {
    // Offline, `ensureQueryData` would wait for a connection instead of failing.
    if (!onlineManager.isOnline()) throw new AppError('unavailable', 'The device is offline.');
    const omitTarget = (ids: string[] = []) => ids.filter((id) => id !== targetId);
    const otherIds = omitTarget(await queryClient.ensureQueryData(idsOptions));
    if (isFavorite && otherIds.length >= MAX_FAVORITE_COUNT) {
      throw new AppError('too_many', `favorites/${targetType} has ${MAX_FAVORITE_COUNT} ids.`, {
        reason: 'saved.errors.favoriteLimit',
      });
    }
    await saveFavorite(userId, targetType, targetId, isFavorite);
    await queryClient.cancelQueries({ queryKey: idsOptions.queryKey });
    queryClient.setQueryData(idsOptions.queryKey, (ids) =>
      isFavorite ? [targetId, ...omitTarget(ids)] : omitTarget(ids),
    );
    updateFavoriteList(queryClient, targetType, targetId, isFavorite);
  }

  const [{ isOn: isFavorite }, toggleFavorite] = useOptimisticToggle({
    key: `favorite/${targetType}/${targetId}`,
    savedState: { isOn: isSaved },
    invertState: ({ isOn }) => ({ isOn: !isOn }),
    saveState,
  });
  return { isFavorite, toggleFavorite };
}
