import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from '../utils/confirmDiscard';
import { useCloseScreen } from './useCloseScreen';

/**
 * For a form that keeps no draft: asks before the screen closes with changes. Returns a function
 * that closes it without asking.
 */
export function useLeaveGuard(hasChanges: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isLeaveAllowed = useRef(false);

  async function confirmLeave() {
    if (isLeaveAllowed.current) return true;
    const isConfirmed = await confirmDiscard();
    if (isConfirmed) onDiscard?.();
    return isConfirmed;
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmLeave().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isLeaveAllowed.current = true;
    closeScreen();
  };
}
