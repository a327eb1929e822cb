import { FLASH_LIFETIME_MS, getDefaultBoard, toNewPostFields } from '@cortile/domain';
import type { Post, PostComment, PostContent } from '@cortile/domain';

/** A Vibe by default. A hub post is on Sapienza's General board unless `board` is given. */
export function buildPostContent(
  authorId: string,
  overrides: Partial<PostContent> = {},
): PostContent {
  const { kind = 'vibe' } = overrides;
  return {
    kind,
    board: kind === 'hub' ? getDefaultBoard('sapienza', 'general') : null,
    text: 'Sunset from the Pincio',
    photos: kind === 'vibe' ? [`memory://public/${authorId}/vibe.jpg`] : [],
    ...overrides,
  };
}

export type PostOverrides = Partial<
  PostContent & Pick<Post, 'status' | 'createdAt' | 'likeCount' | 'commentCount'>
>;

/** A stored post. Both Firestore SDKs write its `Date` values as timestamps. */
export function buildPostDocument(authorId: string, overrides: PostOverrides = {}) {
  const {
    status = 'visible',
    createdAt = Date.now(),
    likeCount = 0,
    commentCount = 0,
    ...content
  } = overrides;
  return {
    ...toNewPostFields(buildPostContent(authorId, content), authorId),
    status,
    likeCount,
    commentCount,
    createdAt: new Date(createdAt),
    expiresAt: content.kind === 'flash' ? new Date(createdAt + FLASH_LIFETIME_MS) : null,
  };
}

export function buildCommentDocument(
  postId: string,
  authorId: string,
  overrides: Partial<Pick<PostComment, 'text' | 'status' | 'createdAt'>> = {},
) {
  const { text = 'Che bello!', status = 'visible', createdAt = Date.now() } = overrides;
  return { postId, authorId, text, status, createdAt: new Date(createdAt) };
}

export function buildLikeDocument(postId: string, userId: string) {
  return { postId, userId, createdAt: new Date() };
}
