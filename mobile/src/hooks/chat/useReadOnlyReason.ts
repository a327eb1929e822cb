import { hasBlockWith } from '@cortile/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { observeMemberProfile } from '../../services/chat/conversationService';
import { useCurrentUser } from '../profile/useCurrentUser';
import { PROFILES_KEY, useProfile } from '../profile/useProfile';

/** Writes to the shared cache entry, so that the header and the Chats list follow too. */
function useLiveProfile(userId: string) {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      observeMemberProfile(userId)({
        next: (profile) => queryClient.setQueryData([...PROFILES_KEY, userId], profile),
        // Offline, the cached profile stays.
        error: () => undefined,
      }),
    [queryClient, userId],
  );
  return useProfile(userId);
}

/** Null while the thread takes messages. A blocked user is not told of the block. */
export function useReadOnlyReason(otherMemberId: string) {
  const user = useCurrentUser();
  const profile = useLiveProfile(otherMemberId);
  if (profile === null) return 'deleted';
  if (user.blockedIds.includes(otherMemberId)) return 'blocked';
  return hasBlockWith(user, otherMemberId) || profile?.isSuspended ? 'unavailable' : null;
}

export type ReadOnlyReason = NonNullable<ReturnType<typeof useReadOnlyReason>>;
