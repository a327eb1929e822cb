import { buildMessageDocument } from '../../../dev/seed/builders/conversation';
import { getOutcome, setUpFunctions } from '../support/functionsHarness';
import { EMAIL, seedFullAccount, USER_ID } from './accountFixture';

const backend = setUpFunctions();
const exportPage = (cursor, userId = USER_ID) =>
  backend.callFunction('exportAccountData', userId, { cursor });

test('the export has every section of the user, and nothing private of others', async () => {
  await seedFullAccount(backend);
  await backend.callFunction('submitAppeal', USER_ID, {
    caseId: 'post_ownHub',
    text: 'They are my notes.',
  });
  const { sections, nextCursor } = await exportPage(null);

  expect(nextCursor).toBeNull();
  expect(Object.keys(sections).filter((name) => sections[name].length === 0)).toEqual([]);
  expect(sections).toMatchObject({
    account: [
      { email: EMAIL, blockedIds: ['carla'], createdAt: expect.stringMatching(/^\d{4}-.+Z$/) },
    ],
    messages: [{ text: 'Come on Friday' }, { type: 'photo' }],
    posts: [{ id: 'own' }, { id: 'ownFlash' }, { id: 'ownHub', status: 'hidden' }],
    // The report on her listing hid nothing, so she does not learn of it.
    moderationCases: [{ id: 'post_ownHub', appeals: [{ text: 'They are my notes.' }] }],
  });
  expect(sections.files).toHaveLength(5);
  for (const { key, downloadUrl } of sections.files) {
    const signature = new URL(downloadUrl).searchParams.get('signature');
    expect(backend.objectStore.findGrant(signature, 'GET', key)).toBeDefined();
  }
  // Dario blocked her and Elena reported her.
  expect(JSON.stringify(sections)).not.toMatch(
    /dario|elena|bruno@|Confidential|moderatorId|codeHash|Hmac/,
  );
});

test('a large account is exported whole, in responses under the 10 MB limit', async () => {
  await backend.createUser(USER_ID);
  // JSON writes each of these characters as six bytes.
  const text = '\u0001'.repeat(4000);
  await backend.seedBulk(2000, (index) =>
    index % 2 === 0
      ? [
          `conversations/c${index % 3}/messages/m${index}`,
          buildMessageDocument(`c${index % 3}`, `m${index}`, USER_ID, text),
        ]
      : [`housingListings/l${index}`, { ownerId: USER_ID }],
  );

  const ids = [];
  let cursor = null;
  do {
    const page = await exportPage(cursor);
    expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(10_000_000);
    const { listings = [], messages = [] } = page.sections;
    ids.push(...[...listings, ...messages].map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect([ids.length, new Set(ids).size]).toEqual([2000, 2000]);
});

test('a cursor outside the caller’s own data is refused', async () => {
  await backend.createUser(USER_ID);
  for (const cursor of [
    { section: 'emailIndex', path: 'emailIndex/a' },
    { section: 'notifications', path: 'users/bruno/notifications/a' },
    { section: 'listings', path: 'housingListings' },
  ]) {
    expect(await getOutcome(exportPage(cursor))).toBe('invalid_input');
  }
});
