import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { ports } from '../../../../dev/backend/environment';
import { HOST } from '../../../../dev/ports';
import { buildRules } from '../../../../firestore/buildRules';
import { setUpFunctions } from '../../../../functions/__test__/support/functionsHarness';
import { setDependencies } from '../../../src/services/dependencies';

/** Runs the app's services, through the client SDK and the real rules, beside `setUpFunctions`. */
export function setUpServices() {
  const backend = setUpFunctions();
  const { projectId } = backend;
  const apps = [];

  beforeAll(async () => {
    setLogLevel('silent');
    await initializeTestEnvironment({ projectId, firestore: { rules: buildRules() } });
  });
  afterEach(() => Promise.all(apps.splice(0).map(deleteApp)));

  return {
    ...backend,
    /** Makes every service act as `userId`, on a client with an empty cache. */
    signInAs(userId, dependencies = {}) {
      const app = initializeApp({ projectId }, `client-${apps.length}`);
      apps.push(app);
      const firestore = getFirestore(app);
      connectFirestoreEmulator(firestore, HOST, ports.firestore, {
        mockUserToken: { sub: userId },
      });
      setDependencies({ ...dependencies, firebase: { app, firestore } });
      return firestore;
    },
  };
}
