import { DAY_MS, NOTIFICATION_RETENTION_DAYS } from '@cortile/domain';
import { buildNotification } from '../../../dev/seed/builders/notification';
import { createNotification } from '../../src/notifications/createNotification';
import { setUpFunctions } from '../support/functionsHarness';

const { clock, createUser, db, functions, getData, services } = setUpFunctions();

const notifyAnna = (fields) => createNotification(services, 'anna', buildNotification(fields));
const listInboxIds = async () =>
  (await db.collection('users/anna/notifications').get()).docs.map(({ id }) => id);

test('a repeated event does not make a read entry unread', async () => {
  await createUser('anna');
  await notifyAnna();
  await db.doc('users/anna/notifications/offer').update({ isRead: true });
  await notifyAnna();
  expect(await listInboxIds()).toEqual(['offer']);
  expect(await getData('users/anna/notifications/offer')).toMatchObject({ isRead: true });
});

test.each([
  [{}, 'anna'],
  [{ blockedIds: ['bruno'] }, 'bruno'],
  [{ blockedByIds: ['bruno'] }, 'bruno'],
  [{ status: 'deleted' }, 'bruno'],
])('a recipient with %j gets no entry from %s', async (userFields, actorId) => {
  await createUser('anna', userFields);
  await notifyAnna({ actorId });
  expect(await listInboxIds()).toEqual([]);
});

test('the daily job deletes only the entries past the retention period', async () => {
  await createUser('anna');
  await notifyAnna({ id: 'old' });
  clock.offsetMs = DAY_MS;
  await notifyAnna({ id: 'recent' });
  clock.offsetMs = NOTIFICATION_RETENTION_DAYS * DAY_MS;
  await functions.runDailyCleanup.run({});
  expect(await listInboxIds()).toEqual(['recent']);
});
