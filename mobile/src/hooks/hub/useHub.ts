import { getHubUniversityId, type Board } from '@cortile/domain';
import {
  fetchBoardPostPage,
  fetchHubPostPage,
  observeAnnouncements,
} from '../../services/hub/hubQueries';
import { usePostList } from '../feed/usePosts';
import { useCurrentUser } from '../profile/useCurrentUser';
import { useLiveQuery } from '../useLiveQuery';
import { useVisibilityFilter } from '../useVisibilityFilter';

/** Null while the hub is locked. */
export function useHubUniversityId(): string | null {
  return getHubUniversityId(useCurrentUser());
}

export function useHubPosts(universityId: string) {
  return usePostList(['hub', universityId], (cursor) => fetchHubPostPage(universityId, cursor));
}

export function useBoardPosts(board: Board) {
  return usePostList(['board', board.id], (cursor) => fetchBoardPostPage(board, cursor));
}

export function useLatestAnnouncement(universityId: string) {
  const isVisible = useVisibilityFilter();
  const query = useLiveQuery(
    ['announcements', universityId],
    observeAnnouncements(universityId, 1),
  );
  return { ...query, data: query.data && (query.data.find(isVisible) ?? null) };
}
