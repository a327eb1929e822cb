import { NOT_ENROLLED, profileFormSchema, toProfileFormValues, type User } from '@cortile/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type * as v from 'valibot';
import { saveProfile } from '../../services/profile/profileService';
import { requestConfirmation } from '../../stores/confirmationStore';
import { usePhotoUploads } from '../media/usePhotoUploads';
import { useLocale } from '../usePreferences';
import { useSchemaForm } from '../useSchemaForm';

/** `user` is null during Profile setup. */
export function useProfileForm(user: User | null) {
  const { t } = useTranslation();
  const locale = useLocale();
  const form = useSchemaForm(profileFormSchema, toProfileFormValues(user));
  const uploads = usePhotoUploads(form, 1);

  async function saveValues(
    { photos, university, ...profile }: v.InferOutput<typeof profileFormSchema>,
    onSaved?: () => void,
  ) {
    const universityId = university === NOT_ENROLLED ? null : university;
    if (user?.verified && universityId !== user.universityId) {
      const isConfirmed = await requestConfirmation({
        title: t('profile.changeUniversityTitle'),
        message: t('profile.changeUniversityMessage'),
        confirmLabel: t('profile.changeUniversity'),
      });
      if (!isConfirmed) return;
    }
    await saveProfile({ ...profile, universityId, avatarUrl: photos[0] ?? null, locale });
    onSaved?.();
    await uploads.deleteLocalCopies();
  }

  const save = useMutation({
    async mutationFn(onSaved: (() => void) | undefined) {
      await uploads.waitForUploads();
      await form.handleSubmit((values) => saveValues(values, onSaved))();
    },
  });

  return {
    form,
    uploads,
    // Discarding during a save would remove the avatar file that the profile is about to use.
    hasChanges: form.formState.isDirty && !save.isPending,
    isSaving: save.isPending,
    submitForm: (onSaved?: () => void) => save.mutate(onSaved),
  };
}

export type ProfileFormState = ReturnType<typeof useProfileForm>;
