import { Stack } from 'expo-router';
import { useLocaleSync } from '../../hooks/profile/useLocaleSync';

/** The signed-in screens, with the background work that runs on all of them. */
export function HomeStack() {
  useLocaleSync();
  return <Stack screenOptions={{ headerShown: false }} />;
}
