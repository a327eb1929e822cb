import { NOTIFICATION_CATEGORY_BY_KIND } from '@cortile/domain';
import type { Conversation, InboxNotification, Profile } from '@cortile/domain';
import { i18n } from '../../locales/i18n';
import type { UnreadAlert } from '../../types/notifications';
import { getPreviewText } from '../chat/messageText';
import { getDisplayName } from '../profile/displayName';

export const THREAD_PATH_PREFIX = '/chats/';

const PATH_PREFIX_BY_TARGET_TYPE: Record<InboxNotification['targetType'], string> = {
  listing: '/listings/',
  item: '/items/',
  post: '/posts/',
  case: '/decisions/',
  report: '/reports/',
};

export function getNotificationPath({ targetType, targetId }: InboxNotification): string {
  return PATH_PREFIX_BY_TARGET_TYPE[targetType] + targetId;
}

/** `profile` is null for a deleted user, and undefined when it has not loaded. */
export function getActorName(profile: Profile | null | undefined): string {
  return getDisplayName(profile) ?? i18n.t('notifications.unknownActor');
}

export function formatNotificationTitle({ kind }: InboxNotification, actorName: string): string {
  return i18n.t(`notifications.kinds.${kind}`, { name: actorName });
}

export function toInboxAlert(notification: InboxNotification): UnreadAlert {
  return {
    id: `inbox/${notification.id}`,
    category: NOTIFICATION_CATEGORY_BY_KIND[notification.kind],
    actorId: notification.actorId,
    createdAt: notification.createdAt,
    path: getNotificationPath(notification),
    formatTitle: (actorName) => formatNotificationTitle(notification, actorName),
    body: notification.subject,
  };
}

export function toMessageAlert(conversation: Conversation): UnreadAlert {
  const { id, context, lastMessage, lastMessageAt } = conversation;
  return {
    id: `chat/${id}`,
    category: 'messages',
    actorId: lastMessage?.senderId ?? null,
    createdAt: lastMessageAt,
    path: THREAD_PATH_PREFIX + id,
    formatTitle: (actorName) => (context ? `${actorName} · ${context.title}` : actorName),
    body: lastMessage ? getPreviewText(lastMessage) : '',
  };
}
