import type { Locale } from '@cortile/domain';
import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '../stores/preferencesStore';
import type { ColorScheme } from '../styles/theme';
import { useDeviceLanguage } from './useDeviceLanguage';

export function useLocale(): Locale {
  const language = usePreferencesStore((state) => state.language);
  const deviceLanguage = useDeviceLanguage();
  if (language !== 'system') return language;
  return deviceLanguage === 'it' ? 'it' : 'en';
}

export function useColorSchemePreference(): ColorScheme {
  const appearance = usePreferencesStore((state) => state.appearance);
  const deviceScheme = useColorScheme();
  if (appearance !== 'system') return appearance;
  return deviceScheme === 'dark' ? 'dark' : 'light';
}
