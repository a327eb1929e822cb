import type { Locale } from '@cortile/domain';
import { useLocales } from 'expo-localization';
import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '../stores/preferencesStore';
import type { ColorScheme } from '../styles/theme';

export function useLocale(): Locale {
  const language = usePreferencesStore((state) => state.language);
  const [deviceLocale] = useLocales();
  if (language !== 'system') return language;
  return deviceLocale.languageCode === 'it' ? 'it' : 'en';
}

export function useColorSchemePreference(): ColorScheme {
  const appearance = usePreferencesStore((state) => state.appearance);
  const deviceScheme = useColorScheme();
  if (appearance !== 'system') return appearance;
  return deviceScheme === 'dark' ? 'dark' : 'light';
}
