import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore/lite';
import { ports } from '../../../dev/backend/environment';
import { HOST } from '../../../dev/ports';
import { buildUser } from '../../../dev/seed/accounts';
import { buildRules } from '../../buildRules';

const PROJECT_ID = `demo-rules-${process.env.JEST_WORKER_ID}`;
// The emulator skips the rules for this token.
const ADMIN_TOKEN = 'owner';

/** Each name is also that caller's uid. `newcomer` is signed in but has no user document. */
const CALLERS = ['signedOut', 'newcomer', 'owner', 'stranger', 'moderator', 'suspended', 'deleted'];
export const ACTIVE_CALLERS = ['owner', 'stranger', 'moderator'];

/** Resolves to whether the rules allowed `request`. Any other failure is rethrown. */
export function isAllowed(request) {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

/** The Lite SDK sends one request per operation, so no stream outlives a test or mixes two results. */
function createClient(name, mockUserToken) {
  const db = getFirestore(initializeApp({ projectId: PROJECT_ID }, name));
  connectFirestoreEmulator(db, HOST, ports.firestore, { mockUserToken });
  return db;
}

/** Before each test, resets the database to the callers' accounts and `getDocuments()`. */
export function setUpRules(getDocuments = () => ({})) {
  let environment;
  const adminDatabase = createClient('admin', ADMIN_TOKEN);
  const databases = new Map();

  /** Writes `{ [path]: data }` with the rules off. */
  function seedDocuments(documents) {
    const batch = writeBatch(adminDatabase);
    for (const [path, data] of Object.entries(documents)) batch.set(doc(adminDatabase, path), data);
    return batch.commit();
  }

  async function resetDatabase(overrides = {}) {
    await environment.clearFirestore();
    await seedDocuments({
      'users/owner': buildUser({ id: 'owner' }),
      'users/stranger': buildUser({ id: 'stranger' }),
      'users/moderator': buildUser({ id: 'moderator', role: 'moderator' }),
      'users/suspended': buildUser({ id: 'suspended', status: 'suspended' }),
      'users/deleted': { status: 'deleted' },
      ...getDocuments(),
      ...overrides,
    });
  }

  function getDatabase(caller) {
    if (!databases.has(caller)) {
      const token = caller === 'signedOut' ? undefined : { sub: caller };
      databases.set(caller, createClient(caller, token));
    }
    return databases.get(caller);
  }

  /**
   * Runs `operation(db, uid)` as every caller, each time on the reset database plus `documents`, and
   * also as the owner once suspended and once deleted. Returns the callers that were allowed.
   */
  async function listAllowedCallers(operation, documents = {}) {
    const attempts = [
      ...CALLERS.map((caller) => [caller, caller, null]),
      [
        'suspendedOwner',
        'owner',
        { 'users/owner': buildUser({ id: 'owner', status: 'suspended' }) },
      ],
      ['deletedOwner', 'owner', { 'users/owner': { status: 'deleted' } }],
    ];
    const allowedCallers = [];
    let needsReset = true;
    for (const [name, uid, account] of attempts) {
      if (needsReset || account) await resetDatabase({ ...documents, ...account });
      needsReset = await isAllowed(operation(getDatabase(uid), uid));
      if (needsReset) allowedCallers.push(name);
    }
    await resetDatabase();
    return allowedCallers;
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: { rules: buildRules() },
    });
  });
  beforeEach(() => resetDatabase());

  return { getDatabase, seedDocuments, listAllowedCallers };
}
