import { useEffect, useState } from 'react';
import {
  hasNotificationPermission,
  requestNotificationPermission,
} from '../../services/notifications/localNotifications';
import { useVisiblePath } from './useVisiblePath';

/** `isGranted` is undefined until the system answers. `isRefused` follows a failed request. */
export function useNotificationPermission() {
  const [isGranted, setIsGranted] = useState<boolean>();
  const [isRefused, setIsRefused] = useState(false);
  const visiblePath = useVisiblePath();

  // The user can change it on another screen, or in the system's settings.
  useEffect(() => {
    if (visiblePath) void hasNotificationPermission().then(setIsGranted);
  }, [visiblePath]);

  async function requestPermission() {
    const isNowGranted = await requestNotificationPermission();
    setIsGranted(isNowGranted);
    setIsRefused(!isNowGranted);
  }

  return { isGranted, isRefused, requestPermission };
}
