import { hasBlockWith } from '@cortile/domain';
import { useCurrentUser } from '../profile/useCurrentUser';
import { useProfile } from '../profile/useProfile';

/** Null while the thread takes messages. A blocked user is not told of the block. */
export function useReadOnlyReason(otherMemberId: string) {
  const user = useCurrentUser();
  if (useProfile(otherMemberId) === null) return 'deleted';
  if (!hasBlockWith(user, otherMemberId)) return null;
  return user.blockedIds.includes(otherMemberId) ? 'blocked' : 'unavailable';
}
