import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../locales/i18n';
import { PALETTES } from '../../styles/theme';
import { setPressedTarget } from '../../stores/notifications/pressedTargetStore';
import type { LocalNotification } from '../../types/notifications';
import type { ScheduledNotification } from '../../types/scheduledNotification';

/** Expo generates it from the adaptive icon: white on transparent, as the status bar requires. */
const ANDROID_SMALL_ICON = 'ic_launcher_foreground';

// Changes to the schedule run one at a time, so that none can add a trigger after a later one ran.
let scheduleTask: Promise<unknown> = Promise.resolve();

/** Notifee parses title and body as HTML on Android, and shows them as they are on iOS. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export async function hasNotificationPermission(): Promise<boolean> {
  return isAuthorized(await notifee.getNotificationSettings());
}

/** Shows the system prompt if the system still allows one. Resolves to whether it is granted. */
export async function requestNotificationPermission(): Promise<boolean> {
  return isAuthorized(await notifee.requestPermission());
}

async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  const { id, category, title, body, target } = notification;
  // Creating an existing channel only renames it, which keeps it in the current language.
  await notifee.createChannel({
    id: category,
    name: i18n.t(`notifications.switches.${category}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: target,
    android: {
      channelId: category,
      color: PALETTES.light.default.brand,
      smallIcon: ANDROID_SMALL_ICON,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: category },
  };
}

export async function displayNotification(notification: LocalNotification): Promise<void> {
  await notifee.displayNotification(await prepareNotification(notification));
}

function enqueueScheduleChange(applyChange: () => Promise<void>): Promise<void> {
  const result = scheduleTask.then(applyChange);
  scheduleTask = Promise.allSettled([result]);
  return result;
}

/** An overdue notification is neither added nor cancelled: Android may deliver a trigger late. */
export function replaceScheduledNotifications(notifications: ScheduledNotification[]) {
  return enqueueScheduleChange(async () => {
    for (const triggerId of await notifee.getTriggerNotificationIds()) {
      if (notifications.every(({ id }) => id !== triggerId)) await cancelNotification(triggerId);
    }
    for (const { displayAt: timestamp, ...notification } of notifications) {
      const content = await prepareNotification(notification);
      if (timestamp <= Date.now()) continue;
      await notifee.createTriggerNotification(content, { type: TriggerType.TIMESTAMP, timestamp });
    }
  });
}

export function cancelNotification(id: string): Promise<void> {
  return notifee.cancelNotification(id);
}

/** Cancels displayed and scheduled notifications. */
export function cancelAllNotifications(): Promise<void> {
  return enqueueScheduleChange(() => notifee.cancelAllNotifications());
}

function handlePress(notification: Notification | undefined): void {
  const { userId, path } = notification?.data ?? {};
  if (typeof userId === 'string' && typeof path === 'string') setPressedTarget({ userId, path });
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) handlePress(detail.notification);
}

/** Call it once, outside React: Android delivers a background event before any screen mounts. */
export function registerPressHandlers(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  // iOS reports the press that started the app as an event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => handlePress(initial?.notification));
  }
}
