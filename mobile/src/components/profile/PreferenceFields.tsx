import { useTranslation } from 'react-i18next';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';

export function PreferenceFields() {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  const systemOption = { value: 'system', label: t('profile.followDevice') } as const;
  // Each language is named in itself, so that it can be found from the other one.
  const languages = [
    systemOption,
    { value: 'en', label: 'English' },
    { value: 'it', label: 'Italiano' },
  ] as const;
  const appearances = [
    systemOption,
    { value: 'light', label: t('profile.light') },
    { value: 'dark', label: t('profile.dark') },
  ] as const;
  return (
    <>
      <Field label={t('profile.language')}>
        <ChipGroup
          label={t('profile.language')}
          options={languages}
          value={preferences.language}
          onChange={(language) => usePreferencesStore.setState({ language })}
        />
      </Field>
      <Field label={t('profile.appearance')}>
        <ChipGroup
          label={t('profile.appearance')}
          options={appearances}
          value={preferences.appearance}
          onChange={(appearance) => usePreferencesStore.setState({ appearance })}
        />
      </Field>
    </>
  );
}
