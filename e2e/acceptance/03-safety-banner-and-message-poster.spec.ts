import { expect, test } from '../support/fixtures';
import { fillListingEditor, saveListing } from '../support/housing';
import { expectLoadedImage } from '../support/media';
import { getButton, getField, getText, openTab } from '../support/page';

const TITLE = 'Sunny room with a desk';
const SAFETY_ADVICE = 'Never pay before seeing the place';

test('the detail shows the safety banner, and Message poster opens a chat with the listing', async ({
  openStudent,
}) => {
  const { page: posterPage } = await openStudent('Anna');
  await fillListingEditor(posterPage, { title: TITLE });
  await saveListing(posterPage);
  await expect(getText(posterPage, SAFETY_ADVICE)).toBeInViewport();
  await expect(getButton(posterPage, 'Message poster')).toBeHidden();
  await getButton(posterPage, 'Back').click();

  const { page } = await openStudent('Bruno');
  await page.getByRole('link', { name: TITLE }).click();
  await expect(getText(page, SAFETY_ADVICE)).toBeInViewport();
  await expectLoadedImage(getButton(page, 'Photo 1 of 1'));
  await getButton(page, 'Message poster').click();
  await getField(page, 'Message').fill('Can I see it on Friday?');
  await expect(page.getByRole('link', { name: TITLE })).toContainText('€400');
  await getButton(page, 'Send').click();

  await openTab(posterPage, 'Chats, 1 unread');
  await posterPage.getByRole('link', { name: /Bruno.*1 unread/ }).click();
  await expect(getText(posterPage, 'Can I see it on Friday?')).toBeVisible();
  await getField(posterPage, 'Message').fill('Friday works');
  await getButton(posterPage, 'Send').click();
  await expect(getText(page, 'Friday works')).toBeVisible();

  await getButton(posterPage, 'Back').click();
  await expect(posterPage.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});
