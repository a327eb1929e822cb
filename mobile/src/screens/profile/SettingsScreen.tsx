import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AccountDataCard } from '../../components/account/AccountDataCard';
import { LegalCard } from '../../components/account/LegalCard';
import { BlockedUsersRow } from '../../components/moderation/BlockedUsersRow';
import { PreferenceFields } from '../../components/profile/PreferenceFields';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useCurrentUser } from '../../hooks/profile/useCurrentUser';

export function SettingsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const handleSignOut = useSignOut();
  return (
    <Screen isScrollable header={<ScreenHeader title={t('profile.settings')} />}>
      <Card>
        <ListRow
          icon="person-outline"
          label={t('profile.edit')}
          description={user.email}
          onPress={() => router.push('/settings/profile')}
        />
        <ListRow
          icon="school-outline"
          label={t(user.verified ? 'profile.verified' : 'profile.verifyEmail')}
          description={user.verifiedEmail ?? undefined}
          onPress={() => router.push('/settings/verify-email')}
        />
        <ListRow
          icon="notifications-outline"
          label={t('profile.notifications')}
          onPress={() => router.push('/settings/notifications')}
        />
        <BlockedUsersRow />
      </Card>
      <PreferenceFields />
      <LegalCard />
      <AccountDataCard />
      <Card>
        <ListRow
          icon="log-out-outline"
          label={t('auth.signOut')}
          trailingIcon={null}
          onPress={handleSignOut}
        />
      </Card>
    </Screen>
  );
}
