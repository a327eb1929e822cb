import { getHubUniversityId, isInPostAudience, isPostExpired, type Post } from '@cortile/domain';
import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { fetchAuthorPostPage, fetchVibePage, observePost } from '../../services/feed/postQueries';
import type { Page, PageCursor } from '../../types/data';
import { useUserId } from '../auth/useUserId';
import { useCurrentUser } from '../profile/useCurrentUser';
import { useLiveRecord } from '../useLiveRecord';
import { usePagedList } from '../usePagedList';
import { loadLikeStates } from './likeCache';
import { POSTS_KEY } from './postCache';
import { useFlashes } from './useFlashes';
import { useServerTime } from './useServerTime';

/** A paged list of posts. Each page arrives with the user's likes on it. */
export function usePostList(
  listKey: QueryKey,
  fetchPage: (cursor: PageCursor | null) => Promise<Page<Post>>,
) {
  const queryClient = useQueryClient();
  const userId = useUserId();
  return usePagedList([...POSTS_KEY, ...listKey], async (cursor) => {
    const page = await fetchPage(cursor);
    const postIds = page.rows.map((post) => post.id);
    await loadLikeStates(queryClient, userId, postIds);
    return page;
  });
}

export function useVibes() {
  return usePostList(['vibes'], fetchVibePage);
}

export function useAuthorPosts(authorId: string) {
  const user = useCurrentUser();
  return usePostList(['author', authorId, getHubUniversityId(user), user.role], (cursor) =>
    fetchAuthorPostPage(authorId, user, cursor),
  );
}

/** `data` is also null for a cached post that has expired, or whose hub the user has left. */
export function usePost(postId: string) {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const query = useLiveRecord(POSTS_KEY, postId, observePost(postId));
  const { flashes } = useFlashes();
  const post = query.data === undefined ? flashes?.find(({ id }) => id === postId) : query.data;
  const now = useServerTime(post ? [post] : []);
  useQuery({
    queryKey: ['likeState', postId],
    queryFn: () => loadLikeStates(queryClient, user.id, [postId]),
    gcTime: 0,
    meta: { isTransient: true },
  });
  const isReadable = post && isInPostAudience(user, post) && !isPostExpired(post, now);
  return { ...query, now, data: post && (isReadable ? post : null) };
}
