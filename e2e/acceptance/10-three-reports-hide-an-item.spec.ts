import { expect, test } from '../support/fixtures';
import { createItem, openItem } from '../support/market';
import { expectLoadedImage } from '../support/media';
import { decideCase, openQueue, sendReport } from '../support/moderation';
import { confirmDialog, getButton, getField, getText, openTab } from '../support/page';

test('three reports move an item from Market to the queue, where its appeal is decided', async ({
  openStudent,
}) => {
  test.slow();
  const seller = await openStudent('Sara');
  await createItem(seller.id);
  await createItem(seller.id, { title: 'Moka pot' });

  async function reportItem(displayName, reason) {
    const { page } = await openStudent(displayName);
    await openItem(page);
    await getButton(page, 'Report').click();
    await sendReport(page, reason);
    await confirmDialog(page, 'Done');
    return page;
  }
  await (await reportItem('Anna', 'Scam')).close();
  await (await reportItem('Bruno', 'Wrong info')).close();
  const reporterPage = await reportItem('Carla', 'Scam');
  await getButton(reporterPage, 'Go back').click();
  await expect(reporterPage.getByRole('link', { name: 'Moka pot' })).toBeVisible();
  await expect(reporterPage.getByRole('link', { name: 'Desk lamp' })).toBeHidden();

  const { page } = await openStudent('Elena', { role: 'moderator' });
  await openTab(page, 'Market');
  await expect(page.getByRole('link', { name: 'Moka pot' })).toBeVisible();
  const itemLink = page.getByRole('link', { name: 'Desk lamp' });
  await expect(itemLink).toBeHidden();
  await openQueue(page);
  await expect(itemLink).toContainText('3 reports · Scam (2), Wrong info (1)');
  await itemLink.click();
  await expectLoadedImage(getButton(page, 'Open photo'));

  await getButton(seller.page, 'Notifications, 1 unread').click();
  await seller.page.getByRole('link', { name: /hidden while we review it/ }).click();
  await expect(getText(seller.page, 'Reason: Scam')).toBeVisible();
  await getField(seller.page, 'Why is this a mistake?').fill('The lamp is mine and it works.');
  await getButton(seller.page, 'Send appeal').click();
  await expect(getText(seller.page, 'Appeal sent')).toBeVisible();

  await expect(getText(page, 'The lamp is mine and it works.')).toBeVisible();
  await decideCase(page, 'Dismiss');
  await expect(page.getByRole('article').filter({ hasText: 'Reports dismissed' })).toContainText(
    'Elena',
  );
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Nothing to review')).toBeVisible();

  await reporterPage.reload();
  await reporterPage.getByRole('link', { name: 'Desk lamp' }).click();
  await getButton(reporterPage, 'Report').click();
  await expect(reporterPage.getByRole('dialog')).toContainText(
    /already reported this.*doesn’t break the community rules/,
  );
  await confirmDialog(reporterPage, 'Done');
  await getButton(reporterPage, 'Back').click();
  await getButton(reporterPage, 'Notifications, 1 unread').click();
  await reporterPage.getByRole('link', { name: 'We reviewed your report' }).click();
  await expect(
    reporterPage.getByRole('note').filter({ hasText: 'doesn’t break the community rules' }),
  ).toBeVisible();
});
