import { Redirect, useNavigation, usePathname } from 'expo-router';
import { findFocusedRoute } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { rememberDeepLink, useSessionStore } from '../../stores/sessionStore';
import { loadSignedInScreens, useLazyScreensStore } from '../lazyScreens';
import { StartupScreen } from './StartupScreen';

/**
 * Android delivers the link that starts the app asynchronously. `usePathname` then reports `/`
 * until the link's screen renders, while the navigation state already holds the link's path.
 */
function useRequestedPath(): string {
  const pathname = usePathname();
  const state = useNavigation().getState();
  const linkPath = state && findFocusedRoute(state)?.path;
  return pathname === '/' && linkPath ? linkPath.replace(/^\/*/, '/') : pathname;
}

export function SignInGuard() {
  const userId = useSessionStore((state) => state.userId);
  const { screens, error } = useLazyScreensStore();
  const requestedPath = useRequestedPath();
  // Only a path opened while signed out is a deep link; the path at sign-out is not.
  const [deepLinkPath] = useState(userId ? null : requestedPath);

  useEffect(() => rememberDeepLink(deepLinkPath), [deepLinkPath]);
  useEffect(() => {
    if (userId) void loadSignedInScreens();
  }, [userId]);

  if (!userId) return <Redirect href="/welcome" />;
  if (!screens) return <StartupScreen error={error} onRetry={loadSignedInScreens} />;
  return <screens.SignedInLayout key={userId} />;
}
