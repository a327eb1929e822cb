import { expect } from './fixtures';
import { confirmDialog, getButton, getText, openTab } from './page';

/** Completes the open report sheet. */
export async function sendReport(page, reason) {
  await page.getByRole('radio', { name: reason }).click();
  await confirmDialog(page, 'Send report');
  await expect(getText(page, 'Report sent')).toBeVisible();
}

export async function openQueue(page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Moderation queue').click();
}

export async function decideCase(page, actionName) {
  await getButton(page, actionName).click();
  await confirmDialog(page, actionName);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Waits until nothing in the device's storage matches `pattern`. */
export function waitUntilEvicted(page, pattern) {
  return expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage })))
    .not.toMatch(pattern);
}
