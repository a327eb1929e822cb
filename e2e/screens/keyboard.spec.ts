import { expect, test } from '../support/fixtures';
import { getButton } from '../support/page';

test('Space and the arrow keys operate switches, radios, checkboxes and tabs, and a sheet returns the focus', async ({
  openStudent,
}) => {
  const { page } = await openStudent('Anna');
  const sheet = page.getByRole('dialog');

  await getButton(page, 'Filters').press('Enter');
  for (const [role, name] of [
    ['switch', 'Furnished'],
    ['radio', 'Flat'],
  ]) {
    await sheet.getByRole(role, { name }).press('Space');
    await expect(sheet.getByRole(role, { name })).toBeChecked();
  }
  await page.keyboard.press('ArrowRight');
  await expect(sheet.getByRole('radio', { name: 'Takeover', checked: true })).toBeFocused();
  await page.keyboard.press('ArrowRight');
  await expect(sheet.getByRole('radio', { name: 'All', checked: true })).toBeFocused();

  await getButton(sheet, 'All areas…').press('Enter');
  await sheet.getByRole('checkbox', { name: 'Centocelle' }).press('Space');
  await expect(sheet.getByRole('checkbox', { name: 'Centocelle' })).toBeChecked();

  await page.keyboard.press('Escape');
  await expect(getButton(sheet, 'All areas…')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Filters')).toBeFocused();

  await page.getByRole('tab', { name: 'Housing' }).press('ArrowRight');
  await page.keyboard.press('Space');
  await getButton(page, 'City: Rome').press('Space');
  await sheet.getByRole('radio', { name: 'Rome' }).press('ArrowUp');
  await expect(sheet.getByRole('radio', { name: 'Cassino', checked: false })).toBeFocused();
  await page.keyboard.press('Space');
  await expect(getButton(page, 'City: Cassino')).toBeFocused();
  await expect(sheet).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Market' })).toBeVisible();
});
