import { getHubUniversityId, type Post, type PostKind, type PostReader } from '@cortile/domain';
import { and, or, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import type { PageCursor } from '../../types/data';
import { getCollectionReference, getDocumentReference } from '../firebase/firestore';
import { fetchPage, observeRecord } from '../firebase/queries';

export const NEWEST_FIRST = orderBy('createdAt', 'desc');

export function buildVisiblePostQuery(kind: PostKind, ...constraints: QueryConstraint[]) {
  return query(
    getCollectionReference('posts'),
    where('kind', '==', kind),
    where('status', '==', 'visible'),
    ...constraints,
  );
}

export function fetchVibePage(cursor: PageCursor | null) {
  return fetchPage<Post>(buildVisiblePostQuery('vibe', NEWEST_FIRST), cursor);
}

function buildReadablePostFilter(authorId: string, reader: PostReader) {
  if (authorId === reader.id) {
    return and(where('kind', 'in', ['vibe', 'hub']), where('status', 'in', ['visible', 'hidden']));
  }
  const universityId = getHubUniversityId(reader);
  const isVibe = where('kind', '==', 'vibe');
  const isInReaderHub = and(where('kind', '==', 'hub'), where('universityId', '==', universityId));
  return and(where('status', '==', 'visible'), universityId ? or(isVibe, isInReaderHub) : isVibe);
}

/** An author's Vibes, and those of their hub posts that `reader` can open. */
export function fetchAuthorPostPage(
  authorId: string,
  reader: PostReader,
  cursor: PageCursor | null,
) {
  const filter = and(where('authorId', '==', authorId), buildReadablePostFilter(authorId, reader));
  return fetchPage<Post>(query(getCollectionReference('posts'), filter, NEWEST_FIRST), cursor);
}

export function observePost(postId: string) {
  return observeRecord<Post>(getDocumentReference('posts', postId));
}
