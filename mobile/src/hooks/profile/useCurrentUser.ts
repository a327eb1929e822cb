import type { User } from '@cortile/domain';
import { createContext, use, useEffect } from 'react';
import { signOutUser } from '../../services/auth/authService';
import { observeUser } from '../../services/profile/profileService';
import { useUserId } from '../auth/useUserId';
import { useLiveQuery } from '../useLiveQuery';

export const CurrentUserContext = createContext<User | null>(null);

/** `data` is null only when the server confirms that Profile setup has not been done. */
export function useOwnAccount() {
  const query = useLiveQuery(['user'], observeUser(useUserId()), { meta: { isPinned: true } });
  const isDeleted = query.data?.status === 'deleted';
  useEffect(() => {
    if (isDeleted) void signOutUser();
  }, [isDeleted]);
  return query;
}

export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser was called outside AccountGuard.');
  return user;
}
