import { DISPLAY_NAME_LENGTH, NOT_ENROLLED } from '@cortile/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUniversities } from '../../hooks/profile/useProfile';
import type { ProfileFormState } from '../../hooks/profile/useProfileForm';
import { getCityOptions } from '../../utils/cityOptions';
import { FormChipField, FormSelectField, FormTextField } from '../ui/FormFields';
import { QueryFallback } from '../ui/QueryFallback';
import { AvatarField } from './AvatarField';

export function ProfileFields({
  form,
  uploads,
}: Readonly<Pick<ProfileFormState, 'form' | 'uploads'>>) {
  const { t } = useTranslation();
  const universities = useUniversities();
  const city = useWatch({ control: form.control, name: 'city' });
  const universityOptions = [...(universities.data ?? [])]
    .sort(
      (first, second) =>
        Number(second.city === city) - Number(first.city === city) ||
        first.shortName.localeCompare(second.shortName),
    )
    .map(({ id, name, shortName }) => ({
      value: id,
      label: shortName,
      description: name === shortName ? undefined : name,
    }));
  return (
    <>
      <AvatarField uploads={uploads} />
      <FormTextField
        form={form}
        name="displayName"
        label={t('profile.displayName')}
        lengthLimit={DISPLAY_NAME_LENGTH.max}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormChipField form={form} name="city" label={t('common.city')} options={getCityOptions()} />
      {universities.data ? (
        <FormSelectField
          form={form}
          name="university"
          label={t('profile.university')}
          options={[{ value: NOT_ENROLLED, label: t('profile.notEnrolled') }, ...universityOptions]}
        />
      ) : (
        <QueryFallback query={universities} skeletonHeights={[48]} />
      )}
    </>
  );
}
