import { getNextExpiryTime, isPostExpired, type Post } from '@cortile/domain';
import { matchQuery, type QueryClient } from '@tanstack/react-query';
import { findListRow, getRecordKey, replaceListRow } from '../listCache';

export const POSTS_KEY = ['posts'] as const;
export const FLASHES_KEY = ['flashes'] as const;
const COMMENTS_KEY = ['comments'] as const;

export const getCommentsKey = (postId: string) => [...COMMENTS_KEY, postId];

export function updateCachedPost(queryClient: QueryClient, postId: string, changes: Partial<Post>) {
  const row = findListRow<Post>(queryClient, POSTS_KEY, postId);
  if (row) replaceListRow(queryClient, POSTS_KEY, postId, { ...row, ...changes });
  queryClient.setQueryData<Post | null>(
    getRecordKey(POSTS_KEY, postId),
    (post) => post && { ...post, ...changes },
  );
}

export function removeCachedPost(queryClient: QueryClient, postId: string): void {
  replaceListRow(queryClient, POSTS_KEY, postId, null);
  queryClient.setQueryData<Post[]>(FLASHES_KEY, (flashes) =>
    flashes?.filter(({ id }) => id !== postId),
  );
  queryClient.setQueryData(getRecordKey(POSTS_KEY, postId), null);
  queryClient.removeQueries({ queryKey: getCommentsKey(postId) });
}

/** Calls `onWrite` after each write to a query that can hold a Flash. */
export function subscribeToFlashWrites(queryClient: QueryClient, onWrite: () => void) {
  const queryKeys = [FLASHES_KEY, getRecordKey(POSTS_KEY)];
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    if (queryKeys.some((queryKey) => matchQuery({ queryKey }, event.query))) onWrite();
  });
}

/** Returns the time at which the next cached Flash expires, or `Infinity`. */
export function removeExpiredFlashes(queryClient: QueryClient, now: number): number {
  const records = queryClient.getQueriesData<Post | null>({ queryKey: getRecordKey(POSTS_KEY) });
  const posts = [
    ...(queryClient.getQueryData<Post[]>(FLASHES_KEY) ?? []),
    ...records.flatMap(([, post]) => post ?? []),
  ];
  for (const post of posts) if (isPostExpired(post, now)) removeCachedPost(queryClient, post.id);
  return getNextExpiryTime(posts, now);
}

/** A Flash that the server withdrew first has no cached `expiresAt` by which to find its comments. */
export function removeOrphanedComments(queryClient: QueryClient): void {
  queryClient.removeQueries({
    queryKey: COMMENTS_KEY,
    predicate: (query) =>
      query.getObserversCount() === 0 &&
      !queryClient.getQueryData(getRecordKey(POSTS_KEY, query.queryKey[1] as string)),
  });
}
