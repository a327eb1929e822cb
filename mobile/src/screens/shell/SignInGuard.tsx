import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSessionStore } from '../../stores/sessionStore';
import { WelcomeScreen } from '../auth/WelcomeScreen';
import { loadSignedInScreens, useLazyScreensStore } from '../lazyScreens';
import { StartupScreen } from './StartupScreen';

/**
 * Welcome renders in place of the route, so a deep link survives sign-in. Sign-out leaves the route,
 * so the next account does not start on the previous one's screen.
 */
export function SignInGuard() {
  const userId = useSessionStore((state) => state.userId);
  const { screens, error } = useLazyScreensStore();
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (userId && !wasSignedIn) setWasSignedIn(true);

  useEffect(() => {
    if (userId) void loadSignedInScreens();
  }, [userId]);

  if (!userId) return wasSignedIn ? <Redirect href="/welcome" /> : <WelcomeScreen />;
  if (!screens) return <StartupScreen error={error} onRetry={loadSignedInScreens} />;
  return <screens.SignedInLayout key={userId} />;
}
