import type { Post } from '@cortile/domain';
import { skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { fetchLikeCount, saveLike } from '../../services/feed/likeService';
import { usePendingLikesStore, type LikeState } from '../../stores/feed/pendingLikesStore';
import { showErrorToast } from '../../utils/toast';
import { useUserId } from '../auth/useUserId';
import { LIKED_POST_IDS_KEY, storeLikeStates } from './likeCache';
import { updateCachedPost } from './postCache';

/** Writes one at a time until the server has the last tap, so taps cannot commit out of order. */
async function flushPendingLike(queryClient: QueryClient, postId: string, userId: string) {
  let savedIsLiked: boolean | undefined;
  try {
    for (;;) {
      const pending = usePendingLikesStore.getState()[postId];
      if (!pending || pending.isLiked === savedIsLiked) return;
      await saveLike(postId, userId, pending.isLiked);
      savedIsLiked = pending.isLiked;
      storeLikeStates(queryClient, [postId], savedIsLiked ? [postId] : []);
      updateCachedPost(queryClient, postId, { likeCount: await fetchLikeCount(postId) });
    }
  } finally {
    usePendingLikesStore.setState({ [postId]: undefined });
  }
}

/** Optimistic: a tap shows at once, and a refused write rolls it back. */
export function useLike(post: Post) {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const { data: isLiked = false } = useQuery({
    queryKey: LIKED_POST_IDS_KEY,
    queryFn: skipToken,
    select: (likedPostIds: string[]) => likedPostIds.includes(post.id),
  });
  const savedState: LikeState = { isLiked, likeCount: Math.max(post.likeCount, Number(isLiked)) };
  const pendingState = usePendingLikesStore((pendingLikes) => pendingLikes[post.id]);

  function toggleLike() {
    const inFlightState = usePendingLikesStore.getState()[post.id];
    const previous = inFlightState ?? savedState;
    const likeCount = previous.likeCount + (previous.isLiked ? -1 : 1);
    usePendingLikesStore.setState({ [post.id]: { isLiked: !previous.isLiked, likeCount } });
    if (!inFlightState) flushPendingLike(queryClient, post.id, userId).catch(showErrorToast);
  }

  return { ...(pendingState ?? savedState), toggleLike };
}
