import type { InboxNotification, NotificationSetting } from '@cortile/domain';
import { arrayRemove, arrayUnion, doc, limit, orderBy, query, where } from 'firebase/firestore';
import {
  getCollectionReference,
  getDocumentReference,
  runWrite,
  updateDocument,
} from '../firebase/firestore';
import { fetchRecords, observeRecords } from '../firebase/queries';

/** The bell's badge shows "9+" from here on. */
const MAX_UNREAD_NOTIFICATIONS = 10;
const WRITE_BATCH_SIZE = 100;

function getInboxReference(userId: string) {
  return getCollectionReference('users', userId, 'notifications');
}

function buildInboxQuery(userId: string, maxCount: number) {
  return query(getInboxReference(userId), orderBy('createdAt', 'desc'), limit(maxCount));
}

function buildUnreadQuery(userId: string, maxCount: number) {
  return query(buildInboxQuery(userId, maxCount), where('isRead', '==', false));
}

export function observeNotifications(userId: string, maxCount: number) {
  return observeRecords<InboxNotification>(buildInboxQuery(userId, maxCount));
}

export function observeUnreadNotifications(userId: string) {
  return observeRecords<InboxNotification>(buildUnreadQuery(userId, MAX_UNREAD_NOTIFICATIONS));
}

export function markNotificationsRead(userId: string, notifications: readonly { id: string }[]) {
  return runWrite((transaction) => {
    for (const { id } of notifications) {
      transaction.update(doc(getInboxReference(userId), id), { isRead: true });
    }
  });
}

export async function markAllNotificationsRead(userId: string): Promise<void> {
  for (;;) {
    const notifications = await fetchRecords(buildUnreadQuery(userId, WRITE_BATCH_SIZE));
    await markNotificationsRead(userId, notifications);
    if (notifications.length < WRITE_BATCH_SIZE) return;
  }
}

/** Changes one element, so that a switch changed on another device is not overwritten. */
export function saveNotificationSetting(
  userId: string,
  setting: NotificationSetting,
  isEnabled: boolean,
) {
  return updateDocument(getDocumentReference('users', userId), {
    disabledNotifications: isEnabled ? arrayRemove(setting) : arrayUnion(setting),
  });
}
