import type { Post } from '@cortile/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchLikeCount, saveLike } from '../../services/feed/likeService';
import { useUserId } from '../auth/useUserId';
import { useOptimisticToggle } from '../useOptimisticToggle';
import { LIKED_POST_IDS_KEY, storeLikeStates } from './likeCache';
import { updateCachedPost } from './postCache';

export function useLike(post: Post) {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const { data: isLiked = false } = useQuery({
    queryKey: LIKED_POST_IDS_KEY,
    queryFn: skipToken,
    select: (likedPostIds: string[]) => likedPostIds.includes(post.id),
  });

  const [state, toggleLike] = useOptimisticToggle({
    key: `like/${post.id}`,
    savedState: { isOn: isLiked, likeCount: Math.max(post.likeCount, Number(isLiked)) },
    invertState: ({ isOn, likeCount }) => ({ isOn: !isOn, likeCount: likeCount + (isOn ? -1 : 1) }),
    async saveState(isOn) {
      await saveLike(post.id, userId, isOn);
      storeLikeStates(queryClient, [post.id], isOn ? [post.id] : []);
      updateCachedPost(queryClient, post.id, { likeCount: await fetchLikeCount(post.id) });
    },
  });
  return { isLiked: state.isOn, likeCount: state.likeCount, toggleLike };
}
