import { createResponse } from '../../dev/seed/builders/conversation';
import { buildProposal } from '../../dev/seed/builders/proposal';
import { createThread, getMessage, openThread } from '../support/chat';
import { createStudent, db, expect, test } from '../support/fixtures';
import { decideCase, openQueue, sendReport } from '../support/moderation';
import { confirmDialog, getButton, getField, getText, waitUntilStored } from '../support/page';

const SCAM_TEXT = 'I live abroad. Send the deposit by Western Union and I will ship the keys.';
const WARNING = 'This looks like a common scam';

test('a scam is flagged for its reader, who reports and blocks; a moderator hides it', async ({
  openStudent,
}) => {
  const { page, ...anna } = await openStudent('Anna');
  const bruno = await createStudent('Bruno');
  await createThread(anna, bruno, [
    [anna.id, `Quote: ${SCAM_TEXT}`],
    [bruno.id, 'The room has a balcony.'],
    [bruno.id, `Dear Anna. ${SCAM_TEXT}`],
  ]);
  await openThread(page, 'Bruno');
  await expect(getMessage(page, WARNING)).toContainText('Dear Anna');
  await getButton(getMessage(page, WARNING), 'Message options').click();
  await confirmDialog(page, 'Report');
  await sendReport(page, 'Scam');
  await getButton(page, 'Close').click();

  await getButton(page, 'Chat options').click();
  await confirmDialog(page, 'Block');
  await expect(page.getByText('Block Bruno?')).toBeVisible();
  await confirmDialog(page, 'Block');
  await expect(getText(page, 'This chat is read-only')).toBeVisible();
  await getButton(page, 'Chat options').click();
  await confirmDialog(page, 'Unblock');
  await expect(getField(page, 'Message')).toBeVisible();
  await page.getByRole('link', { name: 'Bruno' }).click();
  await expect(page).toHaveURL(new RegExp(`/${bruno.id}$`));

  await test.step('the cached message is replaced once it is hidden', async () => {
    await waitUntilStored(page, 'The room has a balcony.');
    await page.goto('about:blank');
    const { page: moderatorPage } = await openStudent('Elena', { role: 'moderator' });
    await openQueue(moderatorPage);
    await moderatorPage.getByRole('link', { name: 'Dear Anna' }).click();
    await decideCase(moderatorPage, 'Hide target');
    await page.goto('/chats');
    await page.getByRole('link', { name: 'Message hidden after a report' }).click();
    await expect(getMessage(page, 'Message hidden after a report')).toBeVisible();
    await expect(getMessage(page, 'Dear Anna')).toBeHidden();
  });
});

test('an open thread turns read-only when the other member deletes their account', async ({
  openStudent,
}) => {
  const { page, ...anna } = await openStudent('Anna');
  const { page: brunoPage, ...bruno } = await openStudent('Bruno');
  const proposal = buildProposal();
  const conversationId = await createThread(anna, bruno, [
    [bruno.id, proposal],
    [bruno.id, { type: 'preset', presetId: 'available' }],
  ]);
  await createResponse(db, conversationId, 'message-0', anna.id, 'accepted');
  await openThread(page, 'Bruno');
  await expect(getText(page, proposal.place)).toHaveCount(2);

  await brunoPage.goto('/settings');
  await getButton(brunoPage, 'Delete account').click();
  await getField(brunoPage, 'Type DELETE to confirm').fill('DELETE');
  await getButton(brunoPage, 'Delete my account').click();
  await expect(getText(page, 'This person has deleted their account.')).toBeVisible();
  await expect(getText(page, 'Deleted user')).toBeVisible();
  await expect(getMessage(page, 'Message removed')).toBeVisible();
  await expect(getMessage(page, 'Yes, it’s still available.')).toBeVisible();
  await expect(getText(page, proposal.place)).toHaveCount(0);
  await expect
    .poll(async () => (await db.doc(`conversations/${conversationId}`).get()).get('meeting'))
    .toBeNull();
});
