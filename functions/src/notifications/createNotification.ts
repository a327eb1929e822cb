import {
  hasBlockWith,
  NOTIFICATION_CATEGORY_BY_KIND,
  toRecordOrNull,
  truncateText,
} from '@cortile/domain';
import type { InboxNotification, User } from '@cortile/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { Services } from '../common/services';
import { scheduleReminder } from './reminderSchedule';

const MAX_SUBJECT_LENGTH = 120;

/**
 * Adds an inbox entry, unless its recipient is the actor, is not active or has a block with the
 * actor. `id` must derive from the event, so that a repeated delivery adds nothing.
 */
export async function createNotification(
  { clock, db }: Services,
  recipientId: string,
  { id, ...fields }: Omit<InboxNotification, 'isRead' | 'createdAt'>,
): Promise<void> {
  if (fields.actorId === recipientId) return;
  const userReference = db.doc(`users/${recipientId}`);
  const reference = userReference.collection('notifications').doc(id);
  await db.runTransaction(async (transaction) => {
    const recipient = toRecordOrNull<User>(await transaction.get(userReference));
    if (recipient?.status !== 'active' || hasBlockWith(recipient, fields.actorId ?? '')) return;
    if ((await transaction.get(reference)).exists) return;
    // A late event must not bring back the uid of an actor whose entries have been removed.
    const actor = fields.actorId ? await transaction.get(db.doc(`users/${fields.actorId}`)) : null;
    if (actor?.get('status') === 'deleted') return;
    const createdAt = clock.now();
    const category = NOTIFICATION_CATEGORY_BY_KIND[fields.kind];
    await scheduleReminder(db, transaction, recipient, { category, unreadAt: createdAt });
    transaction.create(reference, {
      ...fields,
      subject: truncateText(fields.subject, MAX_SUBJECT_LENGTH),
      isRead: false,
      createdAt: Timestamp.fromMillis(createdAt),
    });
  });
}
