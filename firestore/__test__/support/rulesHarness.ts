import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { buildUser } from '../../../dev/seed/accounts';
import { buildRules } from '../../buildRules';

/** Each name is also that caller's uid. `newcomer` is signed in but has no user document. */
export const CALLERS = [
  'signedOut',
  'newcomer',
  'owner',
  'stranger',
  'moderator',
  'suspended',
  'deleted',
];
export const ACTIVE_CALLERS = ['owner', 'stranger', 'moderator'];

/** Resolves to whether the rules allowed `request`. Any other failure is rethrown. */
export function isAllowed(request) {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

/** Before each test, resets the database to the callers' accounts and `getDocuments()`. */
export function setUpRules(getDocuments = () => ({})) {
  let environment;
  const databases = new Map();

  /** Writes `{ [path]: data }` with the rules off. */
  function seedDocuments(documents) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      const batch = writeBatch(db);
      for (const [path, data] of Object.entries(documents)) batch.set(doc(db, path), data);
      await batch.commit();
    });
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
      const context =
        caller === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(caller);
      databases.set(caller, context.firestore());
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
      projectId: `demo-rules-${process.env.JEST_WORKER_ID}`,
      firestore: { rules: buildRules() },
    });
  });
  beforeEach(() => resetDatabase());
  afterAll(() => environment.cleanup());

  return { getDatabase, seedDocuments, listAllowedCallers };
}
