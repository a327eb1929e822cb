import { router, useNavigation } from 'expo-router';
import { navigateBack } from '../utils/navigation';

/**
 * For closing a screen after a write. The user may have left while it was pending, and the router
 * would then close whichever screen is on top.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  return (replacementPath?: string) => {
    if (!navigation.isFocused()) return;
    if (replacementPath) router.replace(replacementPath);
    else navigateBack();
  };
}
