import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import { buildUser } from '../../dev/seed/accounts';
import { ACTIVE_CALLERS, isAllowed, setUpRules } from './support/rulesHarness';

const SERVER_ONLY_COLLECTIONS = [
  'verificationCodes',
  'emailIndex',
  'rateLimits',
  'uploads',
  'unknown',
];

const { getDatabase, listAllowedCallers } = setUpRules(() =>
  Object.fromEntries(
    ['profiles', 'universities', ...SERVER_ONLY_COLLECTIONS].map((name) => [
      `${name}/owner`,
      { userId: 'owner' },
    ]),
  ),
);

describe('users', () => {
  test('only its owner reads a user document, which holds the e-mail', async () => {
    expect(await listAllowedCallers((db) => getDoc(doc(db, 'users/owner')))).toEqual([
      'owner',
      'suspendedOwner',
      'deletedOwner',
    ]);
    expect(await listAllowedCallers((db) => getDocs(collection(db, 'users')))).toEqual([]);
  });

  test('no client creates, replaces or deletes one', async () => {
    expect(
      await listAllowedCallers((db, id) =>
        setDoc(doc(db, 'users', id), buildUser({ id, displayName: 'New' })),
      ),
    ).toEqual([]);
    expect(await listAllowedCallers((db, id) => deleteDoc(doc(db, 'users', id)))).toEqual([]);
  });

  test('only its active owner updates the locale', async () => {
    expect(
      await listAllowedCallers((db) => updateDoc(doc(db, 'users/owner'), { locale: 'it' })),
    ).toEqual(['owner']);
  });

  test.each([
    { role: 'moderator' },
    { verified: true },
    { verifiedEmail: 'a@studenti.uniroma1.it' },
    { status: 'deleted' },
    { universityId: 'luiss' },
    { blockedByIds: ['x'] },
    { displayName: 'Other' },
    { locale: 'fr' },
  ])('its owner cannot write %j', async (fields) => {
    expect(
      await isAllowed(
        updateDoc(doc(getDatabase('owner'), 'users/owner'), { locale: 'it', ...fields }),
      ),
    ).toBe(false);
  });

  test.each(['suspended', 'deleted'])('a %s user cannot reactivate the account', async (id) => {
    expect(
      await isAllowed(updateDoc(doc(getDatabase(id), 'users', id), { status: 'active' })),
    ).toBe(false);
  });
});

describe.each([
  ['profiles', ACTIVE_CALLERS, []],
  ['universities', ['newcomer', ...ACTIVE_CALLERS], ['newcomer', ...ACTIVE_CALLERS]],
  ...SERVER_ONLY_COLLECTIONS.map((name) => [name, [], []]),
])('%s', (name, expectedGetters, expectedListers) => {
  test('is read only by the expected callers', async () => {
    expect(await listAllowedCallers((db) => getDoc(doc(db, name, 'owner')))).toEqual(
      expectedGetters,
    );
    expect(await listAllowedCallers((db) => getDocs(collection(db, name)))).toEqual(
      expectedListers,
    );
  });

  test('is written by no client', async () => {
    expect(
      await listAllowedCallers((db, id) => setDoc(doc(db, name, id), { verified: true })),
    ).toEqual([]);
    expect(await listAllowedCallers((db) => deleteDoc(doc(db, name, 'owner')))).toEqual([]);
  });
});
