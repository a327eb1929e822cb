import { readFile } from 'node:fs/promises';
import { fetchLatestCode, getCodeField, requestCode, signIn } from '../support/auth';
import { createStudent, expect, test } from '../support/fixtures';
import { createListing } from '../support/housing';
import { getButton, getField } from '../support/page';

test('the legal pages open from Welcome, signed out, and name the operator', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await page.goto('/');
  for (const [link, title, expectedText] of [
    ['Rules', 'Community rules', 'Never ask for money before'],
    ['Terms', 'Terms of use', 'Associazione Cortile (“we”)'],
    ['Privacy', 'Privacy notice', 'Codes after 15 minutes'],
    ['Contact', 'Contact', 'hello@cortile.test'],
  ]) {
    await page.getByRole('link', { name: link }).click();
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expect(page.getByRole('main')).toContainText(expectedText);
    await expect(page.getByRole('main')).not.toContainText('{{');
    await getButton(page, 'Back').click();
  }
});

test('the deletion link survives sign-in, and offers the export first', async ({ openDevice }) => {
  const page = await openDevice();
  const anna = await createStudent('Anna');
  await createListing(anna.id, { title: 'Città Studi, 2° piano' });
  await signIn(page, anna.email, '/settings/delete-account');

  const download = page.waitForEvent('download');
  await getButton(page, /^Export my data/).click();
  expect((await download).suggestedFilename()).toBe('cortile-data.json');
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    account: [{ email: anna.email }],
    listings: [{ title: 'Città Studi, 2° piano' }],
  });

  await getField(page, 'Type DELETE to confirm').fill('Delete ');
  await expect(getButton(page, 'Delete my account')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await expect(getButton(page, /^Export my data/)).toBeDisabled();
});

test('a suspended user reads the rules and deletes the account, and cannot sign up again', async ({
  openDevice,
}) => {
  const page = await openDevice();
  const suspension = { caseId: 'listing_room', reason: 'scam', appealStatus: null };
  const { email } = await createStudent('Anna', { status: 'suspended', suspension });
  await signIn(page, email);
  await page.getByRole('link', { name: 'Community rules' }).click();
  await expect(page.getByRole('heading', { name: 'Be honest' })).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('for 12 months');
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
  await requestCode(page, email);
  await getCodeField(page).fill(await fetchLatestCode(email));
  await expect(page.getByRole('main')).toContainText('belonged to a suspended account');
});
