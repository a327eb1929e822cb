import { CurrentUserContext, useOwnAccount } from '../../hooks/profile/useCurrentUser';
import { ProfileSetupScreen } from '../profile/ProfileSetupScreen';
import { HomeStack } from './HomeStack';
import { StartupScreen } from './StartupScreen';

/** Profile setup renders in place of the route, so a deep link survives it. */
export function AccountGuard() {
  const { data: user, error, refetch } = useOwnAccount();
  if (user === undefined || user?.status === 'deleted') {
    return <StartupScreen error={error} onRetry={refetch} />;
  }
  if (user === null) return <ProfileSetupScreen />;
  return (
    <CurrentUserContext value={user}>
      <HomeStack />
    </CurrentUserContext>
  );
}
