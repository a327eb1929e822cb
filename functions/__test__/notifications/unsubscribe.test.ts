import { sendUserMail } from '../../src/notifications/sendUserMail';
import { getOutcome, setUpFunctions } from '../support/functionsHarness';

const { callFunction, createUser, db, getData, mails, services } = setUpFunctions();

const MAIL = { subject: 'Subject', text: 'Body' };

const unsubscribe = (link) => getOutcome(callFunction('unsubscribeFromEmails', null, link));

async function fetchUnsubscribeLink(userId, fields) {
  await sendUserMail(services, await createUser(userId, fields), 'listings', MAIL);
  const { text, headers } = mails.at(-1);
  const [url] = text.match(/https:\/\/cortile\.test\/unsubscribe\S+/);
  expect(headers['List-Unsubscribe']).toBe(`<${url}>`);
  return Object.fromEntries(new URL(url).searchParams);
}

test('the link turns e-mail off signed out, keeps the other switches, and can be repeated', async () => {
  const link = await fetchUnsubscribeLink('anna', { disabledNotifications: ['comments'] });
  expect([await unsubscribe(link), await unsubscribe(link)]).toEqual(['ok', 'ok']);
  expect((await getData('users/anna')).disabledNotifications).toEqual(['comments', 'email']);
});

test('a token works only complete and for its own user', async () => {
  const { token } = await fetchUnsubscribeLink('anna');
  await createUser('bruno');
  expect(await unsubscribe({ userId: 'bruno', token })).toBe('not_allowed');
  expect(await unsubscribe({ userId: 'anna', token: token.slice(1) })).toBe('invalid_input');
  for (const userId of ['anna', 'bruno']) {
    expect((await getData(`users/${userId}`)).disabledNotifications).toEqual([]);
  }
});

test('the link of a deleted account leaves its tombstone unchanged', async () => {
  const link = await fetchUnsubscribeLink('anna');
  await db.doc('users/anna').set({ status: 'deleted' });
  expect(await unsubscribe(link)).toBe('ok');
  expect(await getData('users/anna')).toEqual({ status: 'deleted' });
});

test.each([
  { disabledNotifications: ['email'] },
  { disabledNotifications: ['listings'] },
  { status: 'suspended' },
])('no mail goes to a user with %j', async (fields) => {
  await sendUserMail(services, await createUser('anna', fields), 'listings', MAIL);
  expect(mails).toEqual([]);
});
