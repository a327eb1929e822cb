import { HOUR_MS, REMINDER_DELAY_MS } from '@cortile/domain';
import { setClockOffset } from '../../dev/fakes/offsetClock';
import { createConversation } from '../../dev/seed/builders/conversation';
import { fetchMails } from '../support/auth';
import { createStudent, db, expect, test } from '../support/fixtures';
import { runScheduledFunction } from '../support/functions';
import { getButton, getText, openTab } from '../support/page';

const MESSAGE_TEXT = 'The door code is 4711';

test('an unread message is e-mailed once, and the link unsubscribes a signed-out reader', async ({
  openDevice,
  openStudent,
}) => {
  const anna = await openStudent('Anna');
  const bruno = await createStudent('<img src=x> Bruno');
  await createConversation(db, bruno.id, { contextType: 'none', recipientId: anna.id }, [
    [bruno.id, MESSAGE_TEXT],
  ]);
  const runJobAndFetchMails = async () => {
    await runScheduledFunction('sendUnreadReminders');
    return (await fetchMails(anna.email)).filter(({ subject }) => subject.includes('unread'));
  };
  setClockOffset(REMINDER_DELAY_MS);
  await expect.poll(runJobAndFetchMails).toHaveLength(1);
  setClockOffset(7 * HOUR_MS);
  const [{ text }, ...laterMails] = await runJobAndFetchMails();
  expect(laterMails).toEqual([]);
  expect(text).toContain('• <img src=x> Bruno');
  expect(text).not.toContain(MESSAGE_TEXT);

  await openTab(anna.page, 'Profile');
  await getButton(anna.page, 'Settings').click();
  await getButton(anna.page, 'Notifications').click();
  const emailSwitch = anna.page.getByRole('switch', { name: 'Email me' });
  await expect(emailSwitch).toBeChecked();

  const [unsubscribeUrl] = text.match(/http\S+\/unsubscribe\S+/);
  const page = await openDevice();
  await page.goto(unsubscribeUrl.slice(0, -1));
  await expect(getText(page, 'This link doesn’t work')).toBeVisible();
  await page.goto(unsubscribeUrl);
  await getButton(page, 'Unsubscribe').click();
  await expect(getText(page, 'You’re unsubscribed')).toBeVisible();
  await expect(emailSwitch).not.toBeChecked();

  await emailSwitch.click();
  await expect
    .poll(async () => (await db.doc(`users/${anna.id}`).get()).get('disabledNotifications'))
    .toEqual([]);
  await expect(emailSwitch).toBeChecked();
});
