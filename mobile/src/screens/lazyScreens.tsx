import type { ComponentType } from 'react';
import { create } from 'zustand';
import type * as signedInScreens from './signedInScreens';

type Screens = typeof signedInScreens;

export const useLazyScreensStore = create<{ screens: Screens | null; error: unknown }>(() => ({
  screens: null,
  error: null,
}));

/**
 * Everything behind sign-in is one chunk on the web, and this is the app's only `import()`. Expo
 * moves modules that two chunks share into the initial download, so a chunk per route would put
 * Firestore, Paper and reanimated before Welcome.
 */
export async function loadSignedInScreens(): Promise<void> {
  try {
    useLazyScreensStore.setState({ screens: await import('./signedInScreens'), error: null });
  } catch (error) {
    useLazyScreensStore.setState({ error });
  }
}

export function createLazyScreen(name: keyof Screens) {
  return function LazyScreen() {
    const screens = useLazyScreensStore((state) => state.screens);
    const LoadedScreen: ComponentType | undefined = screens?.[name];
    return LoadedScreen ? <LoadedScreen /> : null;
  };
}
