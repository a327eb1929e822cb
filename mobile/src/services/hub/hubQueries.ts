import {
  getBoardSearchText,
  matchesSearchQuery,
  selectSearchToken,
  type Board,
  type Post,
} from '@cortile/domain';
import { limit, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import type { PageCursor } from '../../types/data';
import { toAppError } from '../../utils/toAppError';
import { buildVisiblePostQuery, NEWEST_FIRST } from '../feed/postQueries';
import { getCollectionReference, getDocumentReference } from '../firebase/firestore';
import { fetchPage, fetchRecord, observeRecords } from '../firebase/queries';

function buildHubPostQuery(universityId: string, filter: QueryConstraint) {
  return buildVisiblePostQuery(
    'hub',
    where('universityId', '==', universityId),
    filter,
    NEWEST_FIRST,
  );
}

/** Students' posts on every board. */
export function fetchHubPostPage(universityId: string, cursor: PageCursor | null) {
  return fetchPage<Post>(
    buildHubPostQuery(universityId, where('isAnnouncement', '==', false)),
    cursor,
  );
}

export function fetchBoardPostPage({ id, universityId }: Board, cursor: PageCursor | null) {
  return fetchPage<Post>(buildHubPostQuery(universityId, where('boardId', '==', id)), cursor);
}

export function observeAnnouncements(universityId: string, maxCount: number) {
  const announcements = buildHubPostQuery(universityId, where('isAnnouncement', '==', true));
  return observeRecords<Post>(query(announcements, limit(maxCount)));
}

export async function fetchStudyBoardPage(
  universityId: string,
  searchText: string,
  cursor: PageCursor | null,
) {
  const token = selectSearchToken(searchText);
  const boardQuery = query(
    getCollectionReference('boards'),
    where('universityId', '==', universityId),
    where('isAnnouncements', '==', false),
    ...(token ? [where('searchTokens', 'array-contains', token)] : []),
    orderBy('sortKey'),
  );
  const page = await fetchPage<Board>(boardQuery, cursor);
  return {
    ...page,
    rows: page.rows.filter((board) => matchesSearchQuery(getBoardSearchText(board), searchText)),
  };
}

/** Resolves to null for a board that is missing or in another hub: the rules refuse both alike. */
export async function fetchBoard(boardId: string): Promise<Board | null> {
  try {
    return await fetchRecord<Board>(getDocumentReference('boards', boardId));
  } catch (error) {
    if (toAppError(error).code === 'not_allowed') return null;
    throw error;
  }
}
