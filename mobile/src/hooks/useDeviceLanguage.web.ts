import { useSyncExternalStore } from 'react';

function subscribeToLanguage(onChange: () => void) {
  window.addEventListener('languagechange', onChange);
  return () => window.removeEventListener('languagechange', onChange);
}

/** expo-localization would also load each language's number format, which delays the first paint. */
export function useDeviceLanguage(): string | null {
  return useSyncExternalStore(subscribeToLanguage, () => navigator.language.split('-')[0] ?? null);
}
