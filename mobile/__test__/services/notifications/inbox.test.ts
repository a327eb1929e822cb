import { buildNotification } from '../../../../dev/seed/builders/notification';
import {
  markAllNotificationsRead,
  markNotificationsRead,
  observeNotifications,
  observeUnreadNotifications,
  saveNotificationSetting,
} from '../../../src/services/notifications/inboxService';
import { setUpServices } from '../support/servicesHarness';

const { createUser, db, getData, seedBulk, signInAs } = setUpServices();

function fetchFirstIds(subscribe) {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribe({
      next(rows) {
        unsubscribe();
        resolve(rows.map(({ id }) => Number(id)));
      },
      error: reject,
    });
  });
}

beforeEach(async () => {
  await createUser('anna');
  signInAs('anna');
});

test('a large inbox is read in bounded pages, newest first, and can be marked read in full', async () => {
  await seedBulk(200, (index) => [
    `users/anna/notifications/${index}`,
    { ...buildNotification(), isRead: false, createdAt: new Date(index) },
  ]);
  await markNotificationsRead('anna', [{ id: '198' }]);
  expect(await fetchFirstIds(observeNotifications('anna', 3))).toEqual([199, 198, 197]);
  expect(await fetchFirstIds(observeUnreadNotifications('anna'))).toEqual([
    199, 197, 196, 195, 194, 193, 192, 191, 190, 189,
  ]);

  await markAllNotificationsRead('anna');
  const unreadQuery = db.collection('users/anna/notifications').where('isRead', '==', false);
  expect((await unreadQuery.get()).size).toBe(0);
  await expect(markAllNotificationsRead('anna')).resolves.toBeUndefined();
});

test('each switch is saved without changing the others', async () => {
  await saveNotificationSetting('anna', 'offers', false);
  await saveNotificationSetting('anna', 'email', false);
  await saveNotificationSetting('anna', 'email', false);
  await saveNotificationSetting('anna', 'offers', true);
  expect((await getData('users/anna')).disabledNotifications).toEqual(['email']);
});
