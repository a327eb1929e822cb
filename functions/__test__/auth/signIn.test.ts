import { DAY_MS, MINUTE_MS, RATE_LIMITS } from '@cortile/domain';
import { computeHmac } from '../../src/common/hmac';
import { dumpDatabase, findMatchingPaths } from '../support/databaseScan';
import { getOutcome, setUpFunctions } from '../support/functionsHarness';

jest.mock('firebase-functions/logger');

const { callFunction, clock, createUser, db, functions, mailer, mails, services, uploadFile } =
  setUpFunctions();
const EMAIL = 'test.user@example.com';

const requestCode = (email = EMAIL, locale = 'en') =>
  callFunction('requestSignInCode', null, { email, locale });
const verifyCode = (code, email = EMAIL) => callFunction('verifySignInCode', null, { email, code });
const getLastCode = () => mails.at(-1).subject.slice(0, 6);
const getWrongCode = () => (getLastCode() === '000000' ? '000001' : '000000');
const getTokenUserId = ({ token }) =>
  JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;

test('case variants of an address share one account, resend timer and attempt counter', async () => {
  await requestCode(' Test.User@Example.COM ');
  expect(await getOutcome(requestCode())).toBe('too_many');
  await expect(verifyCode(getWrongCode(), 'TEST.USER@example.com')).rejects.toMatchObject({
    details: { code: 'wrong', remainingAttempts: 4 },
  });
  await expect(verifyCode(getWrongCode())).rejects.toMatchObject({
    details: { remainingAttempts: 3 },
  });
  const userId = getTokenUserId(await verifyCode(getLastCode()));

  await requestCode();
  expect(getTokenUserId(await verifyCode(getLastCode(), 'Test.User@example.com'))).toBe(userId);
});

test('a code is stored only as a hash and works once', async () => {
  await requestCode();
  const { docs } = await db.collection('verificationCodes').get();
  expect(Object.values(docs[0].data())).not.toContain(getLastCode());
  expect(await getOutcome(verifyCode(getLastCode()))).toBe('ok');
  expect(await getOutcome(verifyCode(getLastCode()))).toBe('expired');
});

test('a code expires after 15 minutes, and the daily cleanup removes it', async () => {
  await requestCode();
  clock.offsetMs = 15 * MINUTE_MS;
  expect(await getOutcome(verifyCode(getLastCode()))).toBe('expired');
  await functions.runDailyCleanup.run({});
  expect((await db.collection('verificationCodes').get()).size).toBe(0);
});

test('50 concurrent wrong codes use exactly 5 attempts', async () => {
  await requestCode();
  const outcomes = await Promise.all(
    Array.from({ length: 50 }, () => getOutcome(verifyCode(getWrongCode()))),
  );
  expect(outcomes.filter((outcome) => outcome === 'wrong')).toHaveLength(5);
  expect(outcomes.filter((outcome) => outcome === 'too_many')).toHaveLength(45);
  expect(await getOutcome(verifyCode(getLastCode()))).toBe('too_many');

  clock.offsetMs = MINUTE_MS;
  await requestCode();
  expect(await getOutcome(verifyCode(getLastCode()))).toBe('ok');
});

test('an address gets at most 10 codes a day', async () => {
  for (let index = 0; index < 10; index++) {
    await requestCode();
    clock.offsetMs += MINUTE_MS;
  }
  expect(await getOutcome(requestCode())).toBe('too_many');
  clock.offsetMs = DAY_MS;
  expect(await getOutcome(requestCode())).toBe('ok');
});

test('the limit per IP address does not affect other addresses', async () => {
  await requestCode();
  await db
    .doc(`rateLimits/${computeHmac(services, 'codesPerIpAddress', '127.0.0.1')}`)
    .update({ count: RATE_LIMITS.codesPerIpAddress.maxCount });
  const request = { email: 'other@example.com' };
  expect(await getOutcome(callFunction('requestSignInCode', null, request))).toBe('too_many');
  expect(await getOutcome(callFunction('requestSignInCode', null, request, '127.0.0.2'))).toBe(
    'ok',
  );
});

test('the reply is the same with and without an account, and the mail follows the locale', async () => {
  const { email } = await createUser('existing');
  expect(await requestCode(email, 'it')).toEqual(await requestCode());
  expect(mails.map(({ subject }) => subject.slice(7))).toEqual([
    'è il tuo codice di accesso a Cortile',
    'is your Cortile sign-in code',
  ]);
});

test('a failed send can be retried at once', async () => {
  mailer.send.mockRejectedValueOnce(new Error('Connection refused.'));
  expect(await getOutcome(requestCode())).toBe('mail_failed');
  expect(await getOutcome(requestCode())).toBe('ok');
});

test('a sign-up without Profile setup is erased 7 days after its latest sign-in', async () => {
  async function signIn(email) {
    await requestCode(email);
    return getTokenUserId(await verifyCode(getLastCode(), email));
  }
  async function runCleanupOnDay(day) {
    clock.offsetMs = day * DAY_MS;
    await functions.runDailyCleanup.run({});
  }
  const saveProfile = (userId) =>
    callFunction('saveProfile', userId, {
      displayName: 'Anna',
      city: 'rome',
      universityId: null,
      avatarUrl: null,
      locale: 'en',
    });
  const memberId = await signIn(EMAIL);
  await saveProfile(memberId);
  const { uid } = await services.auth.createUser({ uid: await signIn('abandoned@example.com') });

  clock.offsetMs = 6 * DAY_MS;
  await signIn(EMAIL);
  await signIn('abandoned@example.com');
  await runCleanupOnDay(12);
  await expect(services.auth.getUser(uid)).resolves.toMatchObject({ uid });
  await uploadFile(uid, `public/${uid}/avatar.jpg`);

  await runCleanupOnDay(13);
  await expect(services.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(services.objectStore.objects.size).toBe(0);
  expect(await getOutcome(saveProfile(uid))).toBe('not_allowed');

  await runCleanupOnDay(16);
  expect(findMatchingPaths(await dumpDatabase(db), `${uid}|abandoned`)).toEqual([]);
  expect(await signIn(EMAIL)).toBe(memberId);
});
