import { getEmailIndexReference } from '../../src/auth/emailIndex';
import { getOutcome, setUpFunctions } from '../support/functionsHarness';

const {
  callFunction,
  captureWriteEvent,
  createUser,
  functions,
  getData,
  objectStore,
  services,
  uploadFile,
} = setUpFunctions();
const PROFILE = {
  displayName: ' Niccolò  B ',
  city: 'rome',
  universityId: 'sapienza',
  avatarUrl: null,
  locale: 'it',
};

const saveProfile = (userId, fields = {}) =>
  callFunction('saveProfile', userId, { ...PROFILE, ...fields });

test('creates an unverified student whose public profile has no e-mail', async () => {
  const email = 'new@example.com';
  await getEmailIndexReference(services, 'signIn', email).set({
    purpose: 'signIn',
    email,
    userId: 'new',
  });
  await saveProfile('new');
  expect(await getData('users/new')).toMatchObject({
    authId: 'new',
    email,
    role: 'student',
    status: 'active',
    verified: false,
  });
  expect(await getData('profiles/new')).toEqual({
    displayName: 'Niccolò B',
    avatarUrl: null,
    universityId: 'sapienza',
    verified: false,
    createdAt: expect.anything(),
  });
});

test('refuses an Auth user that never proved an address', async () => {
  expect(await getOutcome(saveProfile('anonymous'))).toBe('not_allowed');
});

test.each([
  { displayName: 'A' },
  { displayName: 'a'.repeat(31) },
  { universityId: 'unknown' },
  { role: 'moderator' },
  { avatarUrl: 'https://example.com/a.jpg' },
  { avatarUrl: 'media://public/other/a.jpg' },
])('refuses %j', async (fields) => {
  await createUser('student');
  expect(await getOutcome(saveProfile('student', fields))).toBe('invalid_input');
});

test('only a change of university clears the verified badge and releases its address', async () => {
  const { verifiedEmail } = await createUser('student', { verified: true });
  await saveProfile('student');
  expect(await getData('profiles/student')).toMatchObject({ verified: true });
  await saveProfile('student', { universityId: null });
  expect(await getData('profiles/student')).toMatchObject({ verified: false });
  expect((await getEmailIndexReference(services, 'university', verifiedEmail).get()).exists).toBe(
    false,
  );
});

test('removing the avatar removes its files', async () => {
  await createUser('student');
  await saveProfile('student', { avatarUrl: await uploadFile('student', 'public/student/a.jpg') });
  await functions.onUserWritten.run(
    await captureWriteEvent('users/student', () => saveProfile('student')),
  );
  expect(objectStore.objects.size).toBe(0);
});
