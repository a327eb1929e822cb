import { ModerationHost } from '../../components/moderation/ModerationHost';
import { CurrentUserContext, useOwnAccount } from '../../hooks/profile/useCurrentUser';
import { SuspendedScreen } from '../moderation/SuspendedScreen';
import { ProfileSetupScreen } from '../profile/ProfileSetupScreen';
import { HomeStack } from './HomeStack';
import { StartupScreen } from './StartupScreen';

/** Profile setup and a suspension render in place of the route, so a deep link survives them. */
export function AccountGuard() {
  const { data: user, error, refetch } = useOwnAccount();
  if (user === undefined || user?.status === 'deleted') {
    return <StartupScreen error={error} onRetry={refetch} />;
  }
  if (user === null) return <ProfileSetupScreen />;
  return (
    <CurrentUserContext value={user}>
      {user.status === 'suspended' ? (
        <SuspendedScreen />
      ) : (
        <>
          <HomeStack />
          <ModerationHost />
        </>
      )}
    </CurrentUserContext>
  );
}
