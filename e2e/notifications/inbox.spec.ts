import { buildNotification } from '../../dev/seed/builders/notification';
import { createNotification } from '../../functions/src/notifications/createNotification';
import { createStudent, db, expect, test } from '../support/fixtures';
import { getButton, getText, openTab, restartOffline, waitUntilStored } from '../support/page';

const SUBJECT = '<img src=x> {{name}} $t(a)';

/** The browser draws notifications outside the page, so the test keeps each real instance. */
function recordBrowserNotifications() {
  window.shownNotifications = [];
  window.Notification = class extends Notification {
    constructor(...args) {
      super(...args);
      window.shownNotifications.push(this);
    }
  };
}

test('an entry reaches the bell, the browser and the inbox, and opens its target', async ({
  openStudent,
}) => {
  const { page, id } = await openStudent('Anna', {}, { permissions: ['notifications'] });
  const bruno = await createStudent('Bruno');
  const notifyAnna = (fields) =>
    createNotification(
      { db, clock: Date },
      id,
      buildNotification({ actorId: bruno.id, ...fields }),
    );
  await page.evaluate(recordBrowserNotifications);

  await getButton(page, 'Notifications').click();
  await expect(getText(page, 'No notifications yet')).toBeVisible();
  await getButton(page, 'Back').click();

  await notifyAnna({
    id: 'stale',
    kind: 'listingStale',
    actorId: null,
    targetType: 'listing',
    targetId: 'room',
  });
  await expect
    .poll(() => page.evaluate(() => window.shownNotifications.map(({ title }) => title)))
    .toEqual(['Is your place still available?']);
  await page.evaluate(() => window.shownNotifications[0].dispatchEvent(new Event('click')));
  await expect(page).toHaveURL('/listings/room');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications')).toBeVisible();

  await notifyAnna({ subject: SUBJECT });
  await notifyAnna({
    id: 'closed',
    kind: 'listingClosed',
    actorId: null,
    targetType: 'listing',
    targetId: 'flat',
  });
  await openTab(page, 'Chats');
  await getButton(page, 'Notifications, 2 unread').click();
  await page.getByRole('link', { name: /We marked your place as taken.*Unread/ }).click();
  await expect(page).toHaveURL('/listings/flat');
  await getButton(page, 'Back').click();
  const unreadRows = page.getByRole('link', { name: 'Unread' });
  await expect(unreadRows).toHaveCount(1);
  await expect(unreadRows).toContainText(`Bruno made you an offer${SUBJECT}`);
  await getButton(page, 'Mark all as read').click();
  await expect(unreadRows).toHaveCount(0);

  await waitUntilStored(page, 'Bruno');
  await restartOffline(page, '/notifications');
  await expect(getText(page, 'Offline')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(3);
});
