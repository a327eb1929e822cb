import { readFile } from 'node:fs/promises';
import { signIn } from '../support/auth';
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
