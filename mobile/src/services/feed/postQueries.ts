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

/** An author's Vibes, and those of their hub posts that `reader` can open. */
export function fetchAuthorPostPage(
  authorId: string,
  reader: PostReader,
  cursor: PageCursor | null,
) {
  const isSelf = authorId === reader.id;
  const universityId = getHubUniversityId(reader);
  const isHubPost = where('kind', '==', 'hub');
  const audienceFilters = [
    where('kind', '==', 'vibe'),
    universityId !== null && and(isHubPost, where('universityId', '==', universityId)),
    isSelf && reader.role === 'moderator' && and(isHubPost, where('isAnnouncement', '==', true)),
  ];
  const filter = and(
    where('authorId', '==', authorId),
    where('status', 'in', isSelf ? ['visible', 'hidden'] : ['visible']),
    or(...audienceFilters.filter((audienceFilter) => audienceFilter !== false)),
  );
  return fetchPage<Post>(query(getCollectionReference('posts'), filter, NEWEST_FIRST), cursor);
}

export function observePost(postId: string) {
  return observeRecord<Post>(getDocumentReference('posts', postId));
}
