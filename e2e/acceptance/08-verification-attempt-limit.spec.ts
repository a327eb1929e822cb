import { CODE_RESEND_INTERVAL_MS } from '@cortile/domain';
import { setClockOffset } from '../../dev/fakes/offsetClock';
import { fetchLatestCode, fetchMails, getCodeField } from '../support/auth';
import { requestUniversityCode } from '../support/feed';
import { db, expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/page';

const EMAIL = 'bianchi.456@studenti.uniroma1.it';
const BLOCKED_MESSAGE = 'Too many attempts. Ask for a new code.';

test('five wrong codes block verification until a new code is requested', async ({
  openStudent,
}) => {
  const { page, id } = await openStudent('Anna');
  await page.clock.install();
  await page.goto('/settings');
  await getButton(page, 'Verify university email').click();
  await requestUniversityCode(page, EMAIL);
  const code = await fetchLatestCode(EMAIL);

  const messages = ['4 attempts', '3 attempts', '2 attempts', '1 attempt left', BLOCKED_MESSAGE];
  for (const [index, message] of messages.entries()) {
    await getCodeField(page).fill(`${(Number(code[0]) + index + 1) % 10}${code.slice(1)}`);
    await expect(page.getByRole('alert')).toContainText(message);
  }

  const response = page.waitForResponse(
    (candidate) =>
      candidate.url().endsWith('/verifyUniversityEmail') && candidate.request().method() === 'POST',
  );
  await getCodeField(page).fill(code);
  expect((await (await response).json()).error.details.code).toBe('too_many');
  await expect(getText(page, BLOCKED_MESSAGE)).toBeVisible();
  expect((await db.doc(`users/${id}`).get()).get('verified')).toBe(false);

  setClockOffset(CODE_RESEND_INTERVAL_MS);
  await page.clock.fastForward(CODE_RESEND_INTERVAL_MS);
  await getButton(page, 'Resend code').click();
  await expect(page.getByRole('button', { name: 'Resend in' })).toBeVisible();
  expect(await fetchMails(EMAIL)).toHaveLength(2);
  await getCodeField(page).fill(await fetchLatestCode(EMAIL));
  await expect(getText(page, 'You’re verified')).toBeVisible();
});
