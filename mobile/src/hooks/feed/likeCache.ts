import type { QueryClient } from '@tanstack/react-query';
import { fetchLikedPostIds } from '../../services/feed/likeService';

export const LIKED_POST_IDS_KEY = ['likedPostIds'] as const;

const MAX_CACHED_LIKE_COUNT = 500;

/** Records, for each of `postIds`, whether it is among `likedPostIds`. */
export function storeLikeStates(
  queryClient: QueryClient,
  postIds: readonly string[],
  likedPostIds: readonly string[],
): void {
  queryClient.setQueryData<string[]>(LIKED_POST_IDS_KEY, (cachedIds = []) =>
    [...likedPostIds, ...cachedIds.filter((id) => !postIds.includes(id))].slice(
      0,
      MAX_CACHED_LIKE_COUNT,
    ),
  );
}

export async function loadLikeStates(
  queryClient: QueryClient,
  userId: string,
  postIds: readonly string[],
) {
  const getCachedIds = () => queryClient.getQueryData<string[]>(LIKED_POST_IDS_KEY) ?? [];
  const idsBeforeFetch = getCachedIds();
  const likedPostIds = await fetchLikedPostIds(userId, postIds);
  // A like saved during the fetch may be newer than the response.
  const isUnchanged = (id: string) => idsBeforeFetch.includes(id) === getCachedIds().includes(id);
  storeLikeStates(queryClient, postIds.filter(isUnchanged), likedPostIds.filter(isUnchanged));
  return likedPostIds;
}
