import type { InboxNotification } from '@cortile/domain';

type NotificationFields = Omit<InboxNotification, 'isRead' | 'createdAt'>;

/** The argument of `createNotification`: Bruno's offer on a bike, unless `fields` says otherwise. */
export function buildNotification(fields: Partial<NotificationFields> = {}): NotificationFields {
  return {
    id: 'offer',
    kind: 'offerReceived',
    actorId: 'bruno',
    targetType: 'item',
    targetId: 'bike',
    subject: 'City bike',
    ...fields,
  };
}
