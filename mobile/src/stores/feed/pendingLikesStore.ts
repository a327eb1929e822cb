import { createAccountStore } from '../sessionStore';

export type LikeState = { isLiked: boolean; likeCount: number };

/** By post id: what the like button shows while its write is in flight. */
export const usePendingLikesStore = createAccountStore<Record<string, LikeState | undefined>>(
  () => ({}),
);
