import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { useCurrentUser } from '../../hooks/profile/useCurrentUser';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { showToast } from '../../utils/toast';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { form, uploads, hasChanges, isSaving, submitForm } = useProfileForm(useCurrentUser());
  const leaveScreen = useLeaveGuard(hasChanges, uploads.discardPhotos);

  function handleSaved() {
    showToast(t('editor.saved'));
    leaveScreen();
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('profile.edit')} />}
      footer={
        <SubmitButton
          label={t('common.save')}
          isLoading={isSaving}
          onPress={() => submitForm(handleSaved)}
        />
      }
    >
      <ProfileFields form={form} uploads={uploads} />
    </Screen>
  );
}
