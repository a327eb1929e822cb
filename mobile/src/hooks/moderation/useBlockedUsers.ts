import { PAGE_SIZE } from '@cortile/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { ListState } from '../../types/data';
import { useCurrentUser } from '../profile/useCurrentUser';
import { PROFILES_KEY } from '../profile/useProfile';

/** The most recently blocked first. The ids are live, so a refresh reloads only the profiles. */
export function useBlockedUsers(): ListState<{ id: string }> {
  const queryClient = useQueryClient();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const rows = useCurrentUser().blockedIds.map((id) => ({ id }));
  const hasNextPage = rows.length > maxCount;
  return {
    data: rows.slice(-maxCount).reverse(),
    error: null,
    hasNextPage,
    isFetchingNextPage: false,
    refetch: () => queryClient.invalidateQueries({ queryKey: PROFILES_KEY }),
    fetchNextPage() {
      if (hasNextPage) setMaxCount(maxCount + PAGE_SIZE);
    },
  };
}
