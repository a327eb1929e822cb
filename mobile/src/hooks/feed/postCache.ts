import { isPostExpired, type Post } from '@cortile/domain';
import type { QueryClient } from '@tanstack/react-query';
import { findListRow, getRecordKey, replaceListRow } from '../listCache';

export const POSTS_KEY = ['posts'] as const;
export const FLASHES_KEY = ['flashes'] as const;

export const getCommentsKey = (postId: string) => ['comments', postId];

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

export function removeExpiredFlashes(queryClient: QueryClient, now: number): void {
  const records = queryClient.getQueriesData<Post | null>({ queryKey: getRecordKey(POSTS_KEY) });
  const posts = [
    ...(queryClient.getQueryData<Post[]>(FLASHES_KEY) ?? []),
    ...records.flatMap(([, post]) => post ?? []),
  ];
  for (const post of posts) if (isPostExpired(post, now)) removeCachedPost(queryClient, post.id);
}
