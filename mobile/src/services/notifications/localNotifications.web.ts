import { setPressedTarget } from '../../stores/notifications/pressedTargetStore';
import type { LocalNotification } from '../../types/notifications';
import type { ScheduledNotification } from '../../types/scheduledNotification';

// Safari on iPhone has no Notification API in a tab.
const isSupported = 'Notification' in globalThis;
const notificationsById = new Map<string, Notification>();
/** `setTimeout` fires at once when its delay overflows 32 bits. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;
let scheduleTimers: ReturnType<typeof setTimeout>[] = [];

export function hasNotificationPermission(): Promise<boolean> {
  return Promise.resolve(isSupported && Notification.permission === 'granted');
}

export async function requestNotificationPermission(): Promise<boolean> {
  return isSupported && (await Notification.requestPermission()) === 'granted';
}

export async function displayNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, target } = notification;
  // Replacing by `tag` alone is silent. The tag still merges the copies from several tabs.
  await cancelNotification(id);
  const browserNotification = new Notification(title, { body, tag: id });
  browserNotification.addEventListener('click', () => {
    window.focus();
    setPressedTarget(target);
    void cancelNotification(id);
  });
  notificationsById.set(id, browserNotification);
}

/** A browser has no scheduler, so these are displayed only while the page is open. */
export function replaceScheduledNotifications(notifications: ScheduledNotification[]) {
  scheduleTimers.forEach((timer) => clearTimeout(timer));
  scheduleTimers = notifications.flatMap((notification) => {
    const delayMs = notification.displayAt - Date.now();
    if (delayMs <= 0 || delayMs > MAX_TIMEOUT_MS) return [];
    return setTimeout(() => void displayNotification(notification).catch(console.warn), delayMs);
  });
  return Promise.resolve();
}

export function cancelNotification(id: string): Promise<void> {
  notificationsById.get(id)?.close();
  notificationsById.delete(id);
  return Promise.resolve();
}

export async function cancelAllNotifications(): Promise<void> {
  await replaceScheduledNotifications([]);
  await Promise.all([...notificationsById.keys()].map(cancelNotification));
}

/** A click reaches only the page that created the notification, so none may outlive the page. */
export function registerPressHandlers(): void {
  window.addEventListener('pagehide', () => void cancelAllNotifications());
}
