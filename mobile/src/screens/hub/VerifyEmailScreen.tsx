import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { UniversityEmailForm } from '../../components/hub/UniversityEmailForm';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useCurrentUser } from '../../hooks/profile/useCurrentUser';
import { useUniversities, useUniversity } from '../../hooks/profile/useProfile';

export function VerifyEmailScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const universities = useUniversities();
  const university = useUniversity(user.universityId);

  function renderContent() {
    if (user.verified) {
      return (
        <EmptyState
          icon="checkmark-circle"
          title={t('hub.verification.doneTitle')}
          message={t('hub.verification.doneMessage', { email: user.verifiedEmail })}
          action={{ label: t('hub.open'), onPress: () => router.dismissTo('/hub') }}
        />
      );
    }
    if (university) return <UniversityEmailForm key={university.id} university={university} />;
    if (!universities.data)
      return <QueryFallback query={universities} skeletonHeights={[64, 56, 48]} />;
    return (
      <EmptyState
        icon="school-outline"
        title={t('hub.verification.noUniversityTitle')}
        message={t('hub.verification.noUniversityMessage')}
        action={{ label: t('profile.edit'), onPress: () => router.push('/settings/profile') }}
      />
    );
  }

  return (
    <Screen isScrollable header={<ScreenHeader title={t('hub.verification.title')} />}>
      {renderContent()}
    </Screen>
  );
}
