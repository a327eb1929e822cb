import type { NotificationCategory } from './settings';

export const NOTIFICATION_RETENTION_DAYS = 60;

export const NOTIFICATION_CATEGORY_BY_KIND = {
  offerReceived: 'offers',
  offerAccepted: 'offers',
  offerDeclined: 'offers',
  reservationReleased: 'offers',
  commentAdded: 'comments',
  listingStale: 'listings',
  listingClosed: 'listings',
  searchMatched: 'savedSearches',
  contentUnderReview: 'moderation',
  contentHidden: 'moderation',
  contentRestored: 'moderation',
  appealRejected: 'moderation',
  suspensionLifted: 'moderation',
  reportActioned: 'moderation',
  reportDismissed: 'moderation',
} as const satisfies Record<string, NotificationCategory>;

export type NotificationKind = keyof typeof NOTIFICATION_CATEGORY_BY_KIND;

/** `users/{uid}/notifications/{id}`. It holds no sentence and no name: the app composes both. */
export type InboxNotification = {
  id: string;
  kind: NotificationKind;
  /** The user who caused it, or null for the server. */
  actorId: string | null;
  /** `case` is told to the owner and `report` to a reporter. Both have a case's id as `targetId`. */
  targetType: 'listing' | 'item' | 'post' | 'case' | 'report';
  targetId: string;
  /** The target's title, or an excerpt. */
  subject: string;
  isRead: boolean;
  createdAt: number;
};
