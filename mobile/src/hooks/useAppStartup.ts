import { Gabarito_400Regular } from '@expo-google-fonts/gabarito/400Regular';
import { Gabarito_700Bold } from '@expo-google-fonts/gabarito/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';
import { useEffect, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { i18n } from '../locales/signedOutI18n';
import { observeUserId } from '../services/auth/authService';
import { clearAccountStorage } from '../storage/accountStorage';
import { clearLocalFiles } from '../storage/media/localFiles';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useSessionStore } from '../stores/sessionStore';
import { FONTS } from '../styles/theme';
import { useLocale } from './usePreferences';

function handleUserChange(userId: string | null): void {
  useSessionStore.setState({ userId });
  // Also on a signed-out start, which finishes a sign-out that the app was killed during.
  if (!userId) void Promise.all([clearAccountStorage(), clearLocalFiles()]);
}

/** Restores session and preferences from the device. Returns true once screens can render. */
export function useAppStartup(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({
    [FONTS.regular]: { uri: Gabarito_400Regular, display: FontDisplay.SWAP },
    [FONTS.bold]: { uri: Gabarito_700Bold, display: FontDisplay.SWAP },
    ...Ionicons.font,
  });
  const locale = useLocale();

  useEffect(() => {
    const stores = [useSessionStore, usePreferencesStore];
    void Promise.all(stores.map(async (store) => store.persist.rehydrate())).then(() =>
      setIsRestored(true),
    );
  }, []);
  useEffect(() => (isRestored ? observeUserId(handleUserChange) : undefined), [isRestored]);
  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [locale]);

  // A browser swaps a font in when it arrives; a phone would keep the fallback.
  return isRestored && (Platform.OS === 'web' || areFontsLoaded || fontError !== null);
}
