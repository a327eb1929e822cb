import { expect, test } from '../support/fixtures';
import { chooseFiles, createPhotoFile, expectLoadedImage } from '../support/media';
import { getButton, getField, getText, openTab } from '../support/page';

const QUESTION = 'Who has the notes on Bayes?';
const ANNOUNCEMENT = 'The library opens on Sunday';

async function addBoard(page, name) {
  await getButton(page, 'New board').click();
  await getField(page, 'Course or subject').fill(name);
  await getButton(page, 'Add board').click();
}

test('a member adds a board and posts on it; an unverified moderator only announces', async ({
  openStudent,
}) => {
  const { page } = await openStudent('Anna', { verified: true });
  await openTab(page, 'Hub');
  await getButton(page, 'Find or add').click();
  await addBoard(page, 'Probabilità');
  await getButton(page, 'New board post').click();
  await getField(page, 'Your post').fill(QUESTION);
  await chooseFiles(page, [await createPhotoFile()]);
  await expect(getText(page, '1/4')).toBeVisible();
  await getButton(page, 'Post').click();
  await getButton(page, 'Like, 0 likes').click();
  await expectLoadedImage(getButton(page, 'Photo 1 of 1'));
  const boardUrl = page.url();

  await getButton(page, 'Back').click();
  await addBoard(page, ' PROBABILITA ');
  await expect(page).toHaveURL(boardUrl);
  await page.getByRole('link', { name: QUESTION }).click();
  await getField(page, 'Add a comment').fill('Found them');
  await getButton(page, 'Send comment').click();
  await expect(getButton(page, 'Comment, 1 comment')).toBeVisible();
  await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();

  const { page: moderatorPage } = await openStudent('Elena', {
    role: 'moderator',
    universityId: null,
  });
  await moderatorPage.goto(page.url());
  await expect(getText(moderatorPage, 'This post is no longer available')).toBeVisible();
  await moderatorPage.goto(boardUrl);
  await expect(getButton(moderatorPage, 'Verify')).toBeVisible();
  await moderatorPage.goto('/profile');
  await getButton(moderatorPage, 'Post an announcement').click();
  await moderatorPage.getByRole('button', { name: /^University(?! hub)/ }).click();
  await moderatorPage.getByRole('radio', { name: /^Sapienza/ }).click();
  await getField(moderatorPage, 'Announcement').fill(ANNOUNCEMENT);
  await getButton(moderatorPage, 'Post').click();
  await expect(getText(moderatorPage, 'Announcements · Sapienza')).toBeVisible();

  await page.goto('/hub');
  await expect(page.getByRole('link', { name: ANNOUNCEMENT })).toBeVisible();
  await expect(page.getByRole('link', { name: QUESTION })).toContainText('Probabilità');
  await getButton(page, 'See all').click();
  await expect(getText(page, 'Elena')).toBeVisible();
  await expect(getButton(page, 'New board post')).toBeHidden();
});
