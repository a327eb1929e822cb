import { usePathname } from 'expo-router';
import { useIsAppActive } from '../useIsAppActive';

/** The route that the user is looking at: null while the app is not in the foreground. */
export function useVisiblePath(): string | null {
  const pathname = usePathname();
  return useIsAppActive() ? pathname : null;
}
