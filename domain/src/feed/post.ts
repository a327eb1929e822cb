import { DAY_MS } from '../common';
import type { User } from '../profile';

export const FLASH_LIFETIME_MS = DAY_MS;

export type PostKind = 'vibe' | 'flash' | 'hub';
type PostStatus = 'visible' | 'hidden' | 'deleted';

/** `posts/{id}`. Only a hub post has `universityId` and `boardId`, and only a Flash `expiresAt`. */
export type Post = {
  id: string;
  authorId: string;
  kind: PostKind;
  universityId: string | null;
  boardId: string | null;
  isAnnouncement: boolean;
  text: string;
  photos: string[];
  likeCount: number;
  commentCount: number;
  expiresAt: number | null;
  status: PostStatus;
  createdAt: number;
};

/** `posts/{postId}/likes/{userId}`. */
export type Like = { id: string; postId: string; userId: string; createdAt: number };

/** `posts/{postId}/comments/{id}`. */
export type PostComment = {
  id: string;
  postId: string;
  authorId: string;
  text: string;
  status: PostStatus;
  createdAt: number;
};

export function isPostExpired({ expiresAt }: Pick<Post, 'expiresAt'>, now: number): boolean {
  return expiresAt !== null && expiresAt <= now;
}

/** `Infinity` when none of `posts` expires after `now`. */
export function getNextExpiryTime(posts: readonly Post[], now: number): number {
  return Math.min(
    ...posts.flatMap(({ expiresAt }) => expiresAt ?? []).filter((time) => time > now),
  );
}

export type PostReader = Pick<User, 'id' | 'role' | 'universityId' | 'verified'>;

/** The university whose hub `user` can open, or null. */
export function getHubUniversityId(user: PostReader): string | null {
  return user.verified ? user.universityId : null;
}

/** Mirrors `isInPostAudience` in the rules. It ignores status, expiry and blocks. */
export function isInPostAudience(user: PostReader, post: Post): boolean {
  return (
    post.kind !== 'hub' ||
    post.universityId === getHubUniversityId(user) ||
    (post.isAnnouncement && post.authorId === user.id && user.role === 'moderator')
  );
}
