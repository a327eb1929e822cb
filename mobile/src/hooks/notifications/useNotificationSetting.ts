import { isNotificationEnabled, type NotificationSetting } from '@cortile/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { saveNotificationSetting } from '../../services/notifications/inboxService';
import { useCurrentUser } from '../profile/useCurrentUser';

/** Optimistic: it shows the requested value until the account's listener has it, or the save fails. */
export function useNotificationSetting(setting: NotificationSetting) {
  const user = useCurrentUser();
  const storedValue = isNotificationEnabled(user, setting);
  const { mutate, reset, variables, isPending, isSuccess } = useMutation({
    mutationFn: (isEnabled: boolean) => saveNotificationSetting(user.id, setting, isEnabled),
    // Mutations of one scope run in order, so the last of several quick presses wins.
    scope: { id: `notificationSetting/${setting}` },
  });
  useEffect(() => {
    if (isSuccess && variables === storedValue) reset();
  }, [isSuccess, variables, storedValue, reset]);
  return { isEnabled: isPending || isSuccess ? variables : storedValue, setIsEnabled: mutate };
}
