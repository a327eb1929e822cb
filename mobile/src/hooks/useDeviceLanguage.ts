import { useLocales } from 'expo-localization';

export function useDeviceLanguage(): string | null {
  return useLocales()[0].languageCode;
}
