import * as v from 'valibot';
import { createTextInputSchema, createTextSchema } from '../common';
import { buildMediaKey, createPhotosInputSchema, getMediaKey, mediaUrlSchema } from '../media';
import type { MediaAudience } from '../media';
import type { Post, PostKind } from './post';

export const POST_LIMITS = {
  vibe: { text: { min: 0, max: 500 }, photos: { min: 1, max: 4 } },
  flash: { text: { min: 1, max: 280 }, photos: { min: 0, max: 1 } },
  hub: { text: { min: 1, max: 2000 }, photos: { min: 0, max: 4 } },
} as const;

export const COMMENT_LENGTH = { min: 1, max: 500 } as const;

/** What the author chooses. `board` is null for a Vibe or Flash. */
export type PostContent = Pick<Post, 'kind' | 'text' | 'photos'> & {
  board: { id: string; universityId: string; isAnnouncements: boolean } | null;
};

function createPostFormSchema(kind: PostKind) {
  return v.object({
    text: createTextInputSchema(POST_LIMITS[kind].text),
    photos: createPhotosInputSchema(POST_LIMITS[kind].photos),
  });
}

export const POST_FORM_SCHEMAS = {
  vibe: createPostFormSchema('vibe'),
  flash: createPostFormSchema('flash'),
  hub: createPostFormSchema('hub'),
};

export type PostFormValues = v.InferInput<typeof POST_FORM_SCHEMAS.vibe>;

export const commentTextSchema = createTextInputSchema(COMMENT_LENGTH);

export function getPostMediaAudience(board: PostContent['board']): MediaAudience {
  return board ? { scope: 'hubs', scopeId: board.universityId } : { scope: 'public' };
}

/** Mirrors `hasValidContent` in the rules. */
export function isValidPostContent(content: PostContent, authorId: string): boolean {
  const { text, photos } = POST_LIMITS[content.kind];
  const directory = buildMediaKey(getPostMediaAudience(content.board), authorId, '');
  const photoSchema = v.pipe(
    mediaUrlSchema,
    v.transform(getMediaKey),
    v.startsWith(directory),
    v.regex(/\/[\w-]+\.jpg$/),
  );
  const schema = v.object({
    text: createTextSchema(text),
    photos: v.pipe(v.array(photoSchema), v.minLength(photos.min), v.maxLength(photos.max)),
  });
  return (content.kind === 'hub') === (content.board !== null) && v.is(schema, content);
}

/** A new post's fields, without the timestamps that each SDK writes in its own way. */
export function toNewPostFields({ board, ...content }: PostContent, authorId: string) {
  return {
    ...content,
    authorId,
    universityId: board?.universityId ?? null,
    boardId: board?.id ?? null,
    isAnnouncement: board?.isAnnouncements ?? false,
    likeCount: 0,
    commentCount: 0,
    status: 'visible',
  } satisfies Omit<Post, 'id' | 'createdAt' | 'expiresAt'>;
}
