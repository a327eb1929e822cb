import { buildReportTarget } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { HiddenNotice } from '../../components/moderation/HiddenNotice';
import { OwnerContent } from '../../components/profile/OwnerContent';
import { ProfileMenu } from '../../components/profile/ProfileMenu';
import { UserSummary } from '../../components/profile/UserSummary';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { useCurrentUser } from '../../hooks/profile/useCurrentUser';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { id: userId, isProfileHidden } = useCurrentUser();
  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label={t('profile.edit')}
        onPress={() => router.push('/settings/profile')}
      />
      <IconButton
        icon="settings-outline"
        label={t('profile.settings')}
        onPress={() => router.push('/settings')}
      />
    </>
  );
  const listHeader = (
    <>
      {isProfileHidden && (
        <HiddenNotice
          target={buildReportTarget('user', userId, userId)}
          title={t('moderation.hiddenProfile')}
        />
      )}
      <ProfileMenu />
    </>
  );
  return (
    <Screen
      header={
        <TabHeader title={t('tabs.profile')} actions={actions} isWide>
          <UserSummary userId={userId} isLarge />
        </TabHeader>
      }
    >
      <OwnerContent ownerId={userId} header={listHeader} />
    </Screen>
  );
}
