import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { HeaderBar } from '../../components/ui/HeaderBar';
import { Screen } from '../../components/ui/Screen';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useProfileForm } from '../../hooks/profile/useProfileForm';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { form, uploads, isSaving, submitForm } = useProfileForm(null);
  const handleSignOut = useSignOut();
  return (
    <Screen
      isScrollable
      header={
        <HeaderBar>
          <AppText role="heading" variant="title">
            {t('profile.setupTitle')}
          </AppText>
          <AppText color="textMuted">{t('profile.setupMessage')}</AppText>
        </HeaderBar>
      }
      footer={
        <SubmitButton label={t('common.continue')} isLoading={isSaving} onPress={submitForm} />
      }
    >
      <ProfileFields form={form} uploads={uploads} />
      <Button variant="text" label={t('auth.signOut')} onPress={handleSignOut} />
    </Screen>
  );
}
