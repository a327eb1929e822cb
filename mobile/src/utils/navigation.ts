import { router } from 'expo-router';

/** A screen opened by a link has nothing beneath it, and goes to Home instead. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
