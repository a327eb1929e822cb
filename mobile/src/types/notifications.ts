import type { NotificationCategory } from '@cortile/domain';

/** The route that a press opens, and the account that it belongs to. */
export type NotificationTarget = { userId: string; path: string };

/** Displaying one with the `id` of an earlier one replaces it. `title` and `body` are plain text. */
export type LocalNotification = {
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
  target: NotificationTarget;
};

/** An unread conversation or inbox entry. A later `createdAt` under one `id` is a new arrival. */
export type UnreadAlert = Pick<LocalNotification, 'id' | 'category' | 'body'> & {
  actorId: string | null;
  createdAt: number;
  path: string;
  formatTitle: (actorName: string) => string;
};
