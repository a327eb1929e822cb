import { Redirect, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { rememberDeepLink, useSessionStore } from '../../stores/sessionStore';
import { loadSignedInScreens, useLazyScreensStore } from '../lazyScreens';
import { StartupScreen } from './StartupScreen';

export function SignInGuard() {
  const userId = useSessionStore((state) => state.userId);
  const { screens, error } = useLazyScreensStore();
  const pathname = usePathname();
  // Only a path opened while signed out is a deep link; the path at sign-out is not.
  const [deepLinkPath] = useState(userId ? null : pathname);

  useEffect(() => rememberDeepLink(deepLinkPath), [deepLinkPath]);
  useEffect(() => {
    if (userId) void loadSignedInScreens();
  }, [userId]);

  if (!userId) return <Redirect href="/welcome" />;
  if (!screens) return <StartupScreen error={error} onRetry={loadSignedInScreens} />;
  return <screens.SignedInLayout key={userId} />;
}
