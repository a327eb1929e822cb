import { DAY_MS, type Board } from '@cortile/domain';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { fetchBoard, fetchStudyBoardPage } from '../../services/hub/hubQueries';
import { getOrCreateBoard } from '../../services/hub/hubWrites';
import { findListRow, refreshLists } from '../listCache';
import { usePagedList } from '../usePagedList';
import { useHubUniversityId } from './useHub';

const BOARDS_KEY = ['boards'] as const;

export function useStudyBoards(universityId: string, searchText = '') {
  return usePagedList(
    [...BOARDS_KEY, universityId, searchText],
    (cursor) => fetchStudyBoardPage(universityId, searchText, cursor),
    { isTextSearch: searchText !== '' },
  );
}

/** `data` is null for a board that is not in the user's hub. */
export function useBoard(boardId: string | null) {
  const queryClient = useQueryClient();
  const universityId = useHubUniversityId();
  return useQuery<Board | null>({
    queryKey: ['board', universityId, boardId],
    queryFn: universityId && boardId ? () => fetchBoard(boardId) : skipToken,
    initialData: () =>
      findListRow<Board>(queryClient, [...BOARDS_KEY, universityId], boardId ?? ''),
    staleTime: DAY_MS,
  });
}

/** Opens the board with that name, and creates it first unless it exists. */
export function useAddBoard(onAdded: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: getOrCreateBoard,
    // The sheet shows the error: it would cover a toast.
    meta: { isSilent: true },
    onSuccess({ boardId }) {
      void refreshLists(queryClient, BOARDS_KEY);
      onAdded();
      router.push(`/boards/${boardId}`);
    },
  });
}
