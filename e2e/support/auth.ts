import { expect } from '@playwright/test';
import { devServerOrigin } from '../../dev/backend/environment';

export async function fetchMails(email) {
  return (await fetch(`${devServerOrigin}/mailbox?to=${encodeURIComponent(email)}`)).json();
}

export async function fetchLatestCode(email) {
  return (await fetchMails(email))
    .findLast(({ subject }) => /^\d{6} /.test(subject))
    .subject.slice(0, 6);
}

export function getCodeField(page) {
  return page.getByRole('textbox', { name: /^(Code|Codice)$/ });
}

export async function requestCode(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: /Send code|Invia il codice/ }).click();
  await expect(getCodeField(page)).toBeVisible();
}

/** Opens `path` signed out, and signs in with the code from the mailbox. */
export async function signIn(page, email, path = '/') {
  await page.goto(path);
  await requestCode(page, email);
  await getCodeField(page).fill(await fetchLatestCode(email));
  await expect(getCodeField(page)).toBeHidden();
}

export async function completeProfileSetup(page, displayName) {
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await page.getByRole('button', { name: /^University/ }).click();
  await page.getByRole('radio', { name: /^Sapienza/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}
