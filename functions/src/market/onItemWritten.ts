import { getUnhiddenItemStatus, type MarketItem } from '@cortile/domain';
import { defineWriteTrigger } from '../common/defineTrigger';
import { deleteIfOverLimit } from '../common/writeLimit';
import { syncPhotoRecord } from '../media/recordMedia';
import { createNotification } from '../notifications/createNotification';

export const onItemWritten = defineWriteTrigger<MarketItem>(
  'marketItems/{itemId}',
  async (services, change) => {
    const { before, after } = change;
    const wasReserved = before !== null && getUnhiddenItemStatus(before) === 'reserved';
    if (wasReserved && after?.status === 'deleted' && after.reservedForId) {
      await createNotification(services, after.reservedForId, {
        id: `reservationReleased_${after.id}`,
        kind: 'reservationReleased',
        actorId: after.ownerId,
        targetType: 'item',
        targetId: after.id,
        subject: after.title,
      });
    }
    await deleteIfOverLimit(services, 'items', change);
    await syncPhotoRecord(services, change);
  },
);
