import { createConversation } from '../../dev/seed/builders/conversation';
import { createThread, getMessage, openThread, sendText } from '../support/chat';
import { createStudent, db, expect, test } from '../support/fixtures';
import { createListing } from '../support/housing';
import { getButton, getField, openTab } from '../support/page';

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('a thread opens at the newest message, pages back, copies text and keeps its draft', async ({
  openStudent,
}) => {
  const { page, ...anna } = await openStudent(
    'Anna',
    {},
    { permissions: ['clipboard-read', 'clipboard-write'] },
  );
  const bruno = await createStudent('Bruno');
  await createThread(
    anna,
    bruno,
    Array.from({ length: 45 }, (_, index) => [bruno.id, `Number ${index}.`]),
  );
  let olderPageCount = 0;
  page.on('request', (request) => {
    if (/messages.*startAt/.test(request.postData() ?? '')) olderPageCount++;
  });
  await openThread(page, /Bruno.*45 unread/);
  await expect(getMessage(page, 'Number 44.')).toBeInViewport();

  await getMessage(page, 'Number 44.').getByText('Number 44.').hover();
  await page.mouse.down();
  await expect(getButton(page, 'Copy')).toBeVisible();
  await page.mouse.up();
  await getButton(page, 'Copy').click();
  await expect(page.getByRole('alert')).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Number 44.');
  expect(olderPageCount).toBe(0);

  // The oldest of the 30 recent messages stays on screen when the older page is put above it.
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -5000);
  await expect(getMessage(page, 'Number 14.')).toBeAttached();
  await expect(getMessage(page, 'Number 15.')).toBeInViewport();
  await expect(getMessage(page, 'Number 0.')).not.toBeInViewport();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(getMessage(page, 'Number 0.')).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0] });
  await expect(getButton(page, 'Earlier messages')).toBeHidden();
  expect(olderPageCount).toBeGreaterThan(0);
  await sendText(page, 'Got them all');
  await expect(getMessage(page, 'Got them all')).toBeInViewport();

  const field = getField(page, 'Message');
  const { height } = await field.boundingBox();
  await field.fill('First line\nSecond line\nThird line');
  expect((await field.boundingBox()).height).toBeGreaterThan(height);
  await page.reload();
  await expect(field).toHaveValue('First line\nSecond line\nThird line');
  await field.press('Enter');
  await expect(getMessage(page, 'Third line')).toContainText('Sent');
  await expect(field).toHaveValue('');
});

test('threads with a blocked or deleted user are read-only, and their unread counts clear', async ({
  openStudent,
}) => {
  const { page, ...anna } = await openStudent('Anna');
  const [bruno, carla] = await Promise.all([createStudent('Bruno'), createStudent('Carla')]);
  const contextId = await createListing(anna.id, { status: 'taken' });
  const [conversationId] = await Promise.all(
    [bruno, carla].map(({ id }) =>
      createConversation(db, id, { contextType: 'listing', contextId }, [
        [id, 'Ciao'],
        [id, 'Still free?'],
      ]),
    ),
  );
  await db.doc(`users/${anna.id}`).update({ blockedIds: [bruno.id] });
  await db.doc(`profiles/${carla.id}`).delete();
  await openTab(page, 'Chats, 2 unread');

  await setVisibility(page, 'hidden');
  await openThread(page, /Bruno.*Taken.*2 unread/);
  await expect(getMessage(page, 'Still free?')).toBeVisible();
  await expect(page.getByRole('note')).toContainText('You blocked this person.');
  await expect(getField(page, 'Message')).toBeHidden();
  await db.doc(`housingListings/${contextId}`).delete();
  await expect(page.getByRole('link', { name: /Taken/ })).toBeHidden();
  expect((await db.doc(`conversations/${conversationId}`).get()).get('unreadByIds')).toEqual([
    anna.id,
  ]);
  await setVisibility(page, 'visible');
  await getButton(page, 'Back').click();

  await openThread(page, /Deleted user.*Unavailable.*2 unread/);
  await expect(getMessage(page, 'Still free?')).toBeVisible();
  await expect(page.getByRole('note')).toContainText('has deleted their account');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});
