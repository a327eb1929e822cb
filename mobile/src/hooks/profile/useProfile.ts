import { DAY_MS, MINUTE_MS, type Profile } from '@cortile/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import {
  fetchProfile,
  fetchUniversities,
  fetchUniversity,
} from '../../services/profile/profileService';
import { useCurrentUser } from './useCurrentUser';

export const PROFILES_KEY = ['profile'] as const;

/** Undefined while loading, and null for a deleted user. Rows with one author share one read. */
export function useProfile(userId: string): Profile | null | undefined {
  const currentUser = useCurrentUser();
  const isSelf = userId === currentUser.id;
  const { data } = useQuery({
    queryKey: [...PROFILES_KEY, userId],
    queryFn: () => fetchProfile(userId),
    enabled: !isSelf,
    staleTime: 10 * MINUTE_MS,
  });
  return isSelf ? currentUser : data;
}

/** Reloads the profile on mount, which also refreshes every other use of it. */
export function useFreshProfile(userId: string) {
  return useQuery({
    queryKey: [...PROFILES_KEY, userId],
    queryFn: () => fetchProfile(userId),
    staleTime: 0,
  });
}

export function useUniversities() {
  return useQuery({
    queryKey: ['universities'],
    queryFn: fetchUniversities,
    staleTime: DAY_MS,
    meta: { isPinned: true },
  });
}

export function useUniversity(universityId: string | null | undefined) {
  return useQuery({
    queryKey: ['university', universityId],
    queryFn: universityId ? () => fetchUniversity(universityId) : skipToken,
    staleTime: DAY_MS,
  }).data;
}
