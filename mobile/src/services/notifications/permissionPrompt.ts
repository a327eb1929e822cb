import { claimPermissionPrompt } from '../../storage/notifications/permissionStorage';
import { requestNotificationPermission } from './localNotifications';

/** Call it after an action whose answer arrives later. It prompts at most once per device. */
export async function requestNotificationPermissionOnce(): Promise<void> {
  if (await claimPermissionPrompt()) await requestNotificationPermission();
}
