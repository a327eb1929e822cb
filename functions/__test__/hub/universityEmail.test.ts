import { CODE_LIFETIME_MS } from '@cortile/domain';
import { getOutcome, setUpFunctions } from '../support/functionsHarness';

const { clock, mails, callFunction, createUser, getData } = setUpFunctions();

const EMAIL = 'rossi.123@studenti.uniroma1.it';

async function requestCode(userId, email = EMAIL) {
  await callFunction('requestUniversityCode', userId, { email });
  return mails.at(-1).subject.slice(0, 6);
}

const verifyCode = (userId, code, email = EMAIL) =>
  getOutcome(callFunction('verifyUniversityEmail', userId, { email, code }));

const changeUniversity = (userId, universityId) =>
  callFunction('saveProfile', userId, {
    displayName: 'Anna',
    avatarUrl: null,
    city: 'rome',
    universityId,
    locale: 'en',
  });

beforeEach(() => Promise.all([createUser('anna'), createUser('bruno')]));

test.each([
  'a@studenti.uniroma1.it.example.com',
  'a@xstudenti.uniroma1.it',
  'a@x.studenti.uniroma1.it',
  'a@example.com, b@studenti.uniroma1.it',
  'a@example.com@studenti.uniroma1.it',
  'a+second@studenti.uniroma1.it',
  'a@studentmail.unicas.it',
])('%s is refused for Sapienza', async (email) => {
  expect(await getOutcome(requestCode('anna', email))).toBe('invalid_input');
  expect(await verifyCode('anna', '123456', email)).toBe('invalid_input');
  expect(mails).toEqual([]);
});

test('an email verifies one account, in any letter case, until that account changes university', async () => {
  expect(await verifyCode('anna', await requestCode('anna', ` ${EMAIL.toUpperCase()} `))).toBe(
    'ok',
  );
  expect(await getData('users/anna')).toMatchObject({ verified: true, verifiedEmail: EMAIL });
  expect(await getData('profiles/anna')).toMatchObject({ verified: true });

  const variant = 'Rossi.123@Studenti.Uniroma1.IT';
  expect(await verifyCode('bruno', await requestCode('bruno', variant), variant)).toBe('conflict');
  await changeUniversity('anna', 'unicas');
  expect(await verifyCode('bruno', await requestCode('bruno'))).toBe('ok');
});

test('of two accounts racing for one email, one is verified', async () => {
  const codes = { anna: await requestCode('anna'), bruno: await requestCode('bruno') };
  const outcomes = await Promise.all(
    Object.entries(codes).map(([userId, code]) => verifyCode(userId, code)),
  );
  const profiles = await Promise.all([getData('profiles/anna'), getData('profiles/bruno')]);
  expect(profiles.map(({ verified }) => verified)).toEqual(
    outcomes.map((outcome) => outcome === 'ok'),
  );
  expect(outcomes.sort()).toEqual(['conflict', 'ok']);
});

test('a code is bound to its account, purpose, university and lifetime', async () => {
  const code = await requestCode('anna');
  expect(await verifyCode('bruno', code)).toBe('expired');
  expect(await getOutcome(callFunction('verifySignInCode', null, { email: EMAIL, code }))).toBe(
    'expired',
  );
  await changeUniversity('anna', null);
  expect(await verifyCode('anna', code)).toBe('invalid_input');
  await changeUniversity('anna', 'sapienza');
  clock.offsetMs = CODE_LIFETIME_MS;
  expect(await verifyCode('anna', code)).toBe('expired');
});

test('an account requests at most 10 codes a day, across all emails', async () => {
  for (let index = 0; index < 10; index++) await requestCode('anna', `${index}${EMAIL}`);
  expect(await getOutcome(requestCode('anna'))).toBe('too_many');
});
