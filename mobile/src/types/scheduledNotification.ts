import type { LocalNotification } from './notifications';

/** `displayAt` is in epoch milliseconds. */
export type ScheduledNotification = LocalNotification & { displayAt: number };
