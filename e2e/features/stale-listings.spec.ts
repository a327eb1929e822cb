import { DAY_MS } from '@cortile/domain';
import { setClockOffset } from '../../dev/fakes/offsetClock';
import { fetchMails } from '../support/auth';
import { expect, test } from '../support/fixtures';
import { runScheduledFunction } from '../support/functions';
import { createListing, fetchOnlyListing } from '../support/housing';
import { getButton, getText } from '../support/page';

function runCleanupOnDay(day) {
  setClockOffset(day * DAY_MS);
  return runScheduledFunction('runDailyCleanup');
}

test('one tap answers "Still available?", and one tap reopens an unanswered listing', async ({
  openStudent,
}) => {
  const { page, id, email } = await openStudent('Anna');
  await createListing(id);
  await runCleanupOnDay(30);
  const mail = (await fetchMails(email)).find(({ subject }) =>
    subject.startsWith('Still available?'),
  );
  await page.goto(mail.text.match(/http\S+\/listings\/\S+/)[0]);
  const confirmButton = getButton(page, 'Yes, still available');
  await confirmButton.click();
  await expect(page.getByRole('alert')).toContainText('Your listing stays up');
  await expect(confirmButton).toBeHidden();

  await runCleanupOnDay(61);
  await expect(confirmButton).toBeVisible();
  await runCleanupOnDay(68);
  await expect(getText(page, 'We marked this listing taken')).toBeVisible();

  await getButton(page, 'Reopen listing').click();
  await expect(getButton(page, 'Mark taken')).toBeVisible();
  await expect(confirmButton).toBeHidden();
  expect((await fetchOnlyListing()).status).toBe('active');
});
