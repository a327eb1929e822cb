import { signIn } from '../support/auth';
import { seedPost } from '../support/feed';
import { createStudent, db, expect, test } from '../support/fixtures';
import { chooseFiles, createPhotoFile, expectLoadedImage } from '../support/media';
import {
  confirmDialog,
  getButton,
  getField,
  getText,
  openTab,
  restartOffline,
  waitUntilStored,
} from '../support/page';

const CAPTION = 'Sunset after the exam';

async function deleteFromMenu(page, menuName) {
  await getButton(page, menuName).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText(/^Delete this/)).toBeVisible();
  await confirmDialog(page, 'Delete');
}

test('a Vibe is posted, shared by link, liked, commented on and deleted', async ({
  openStudent,
  openDevice,
}) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { page: authorPage, id: authorId } = await openStudent('Anna', {}, { permissions });
  await openTab(authorPage, 'Feed');
  await getButton(authorPage, 'New post').click();
  await getField(authorPage, 'Caption (optional)').fill(CAPTION);
  await getButton(authorPage, 'Post Vibe').click();
  await expect(getText(authorPage, 'Add at least one photo.')).toBeVisible();
  await chooseFiles(authorPage, [await createPhotoFile(), await createPhotoFile({ variant: 1 })]);
  await expect(getText(authorPage, '2/4')).toBeVisible();
  await getButton(authorPage, 'Post Vibe').click();
  await getButton(authorPage, 'Share').click();
  await getButton(authorPage, 'Copy link').click();
  const link = await authorPage.evaluate(() => navigator.clipboard.readText());

  const page = await openDevice();
  await signIn(page, (await createStudent('Bruno')).email, link);
  await expect(getText(page, CAPTION)).toBeVisible();
  await expectLoadedImage(getButton(page, 'Photo 1 of 2'));
  await getButton(page, 'Like, 0 likes').click({ clickCount: 5 });
  await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();
  await getField(page, 'Add a comment').fill('a'.repeat(501));
  await expect(getText(page, 'Use at most 500 characters.')).toBeVisible();
  await getField(page, 'Add a comment').fill('<img src=x> bello');
  await getButton(page, 'Send comment').click();
  await expect(getField(page, 'Add a comment')).toHaveValue('');

  await openTab(authorPage, 'Profile');
  await authorPage.getByRole('radio', { name: 'Posts' }).click();
  await authorPage.getByRole('link', { name: CAPTION }).click();
  await expect(getText(authorPage, '<img src=x> bello')).toBeVisible();
  await expect(getButton(authorPage, 'Like, 1 like')).toBeVisible();
  await expect(getButton(authorPage, 'Comment, 1 comment')).toBeVisible();
  await expect
    .poll(async () => (await db.collection(`users/${authorId}/notifications`).get()).size)
    .toBe(1);

  await deleteFromMenu(page, 'Comment options');
  await expect(getButton(authorPage, 'Comment, 0 comments')).toBeVisible();
  await deleteFromMenu(authorPage, 'Post options');
  await expect(getText(authorPage, 'No posts yet')).toBeVisible();
  await expect(getText(page, 'This post is no longer available')).toBeVisible();
});

test('a block removes posts at once; offline, the rest is cached and a like rolls back', async ({
  openStudent,
}) => {
  const { page, id } = await openStudent('Anna');
  const authors = await Promise.all([createStudent('Bruno'), createStudent('Carla')]);
  for (const author of authors) {
    await seedPost(author.id, { text: `Vibe by ${author.displayName}` });
    await seedPost(author.id, { kind: 'flash', text: `Flash by ${author.displayName}` });
  }
  const getPosts = (name) => page.getByRole('link', { name: `by ${name}` });
  await openTab(page, 'Feed');
  await expect(getPosts('Carla')).toHaveCount(2);
  await db.doc(`users/${id}`).update({ blockedByIds: [authors[1].id] });
  await expect(getPosts('Carla')).toHaveCount(0);
  // The last text is the stored blockedByIds, whose quotes are escaped.
  for (const text of ['Vibe by Bruno', 'Flash by Bruno', `[\\"${authors[1].id}\\"]`]) {
    await waitUntilStored(page, text);
  }

  await restartOffline(page, '/feed');
  await expect(getPosts('Bruno')).toHaveCount(2);
  await expect(getPosts('Carla')).toHaveCount(0);
  await getButton(page, 'Like, 0 likes').click();
  await expect(page.getByText('We can’t reach Cortile')).toBeVisible();
  await expect(getButton(page, 'Like, 0 likes')).toBeVisible();
});
