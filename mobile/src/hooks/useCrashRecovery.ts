import { removeStoredQueries } from '../storage/queryCacheStorage';
import { useSessionStore } from '../stores/sessionStore';

/** A cached record that fails to render would fail again, before the server could replace it. */
export function useCrashRecovery(remountApp: () => Promise<void>) {
  const userId = useSessionStore((state) => state.userId);
  return async () => {
    if (userId) await removeStoredQueries(userId);
    await remountApp();
  };
}
