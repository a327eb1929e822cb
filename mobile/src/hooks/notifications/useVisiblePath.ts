import { usePathname } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The route that the user is looking at: null while the app is not in the foreground. */
export function useVisiblePath(): string | null {
  const pathname = usePathname();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return appState === 'active' ? pathname : null;
}
