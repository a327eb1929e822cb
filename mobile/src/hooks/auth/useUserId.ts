import { useState } from 'react';
import { useSessionStore } from '../../stores/sessionStore';

/** For components under `SignInGuard`, which remounts them when the account changes. */
export function useUserId(): string {
  const [userId] = useState(() => useSessionStore.getState().userId);
  if (!userId) throw new Error('useUserId was called while signed out.');
  return userId;
}
