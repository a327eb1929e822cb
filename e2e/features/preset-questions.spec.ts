import { getMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { createListing } from '../support/housing';
import { getButton, openTab } from '../support/page';

test('each side reads a preset question and its answer in their own language', async ({
  openStudent,
}) => {
  const { page: posterPage, id: posterId } = await openStudent('Giulia');
  await createListing(posterId, { title: 'Room with a desk' });
  await openTab(posterPage, 'Profile');
  await getButton(posterPage, 'Settings').click();
  await posterPage.getByRole('radio', { name: 'Italiano' }).click();
  await getButton(posterPage, 'Indietro').click();

  const { page } = await openStudent('Arjun');
  await page.getByRole('link', { name: 'Room with a desk' }).click();
  await getButton(page, 'Message poster').click();
  await getButton(page, 'Is the contract registered?').click();
  await expect(getMessage(page, 'Is the contract registered?')).toContainText('Sent');
  await expect(getButton(page, 'Is the contract registered?')).toBeHidden();

  await openTab(posterPage, 'Chat');
  await posterPage.getByRole('link', { name: /Arjun.*Il contratto è registrato\?/ }).click();
  await expect(getMessage(posterPage, 'Il contratto è registrato?')).toBeVisible();
  await getButton(posterPage, 'Sì, il contratto è registrato.').click();
  await expect(getButton(posterPage, 'No, il contratto non è registrato.')).toBeHidden();
  await expect(getButton(posterPage, 'È ancora disponibile?')).toBeHidden();
  await expect(getMessage(page, 'Yes, the contract is registered.')).toBeVisible();
});
