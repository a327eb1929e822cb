// Imported first, because the app subscribes to system events while its modules load.
import { setAppState, setConnectivity, setLaunchUrl } from './device';
import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure, render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { getDocFromServer, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Profiler } from 'react';
import { getOrigin, HOST } from '../../../../dev/ports';
import { App } from '../../../src/App';
import { registerApp } from '../../../src/registerApp';
// Loaded here, so that no test's timeout includes the time to import it.
import '../../../src/screens/signedInScreens';
import { signInWithToken, signOutUser } from '../../../src/services/auth/authService';
import { createFirebaseClient } from '../../../src/services/firebase/client';
import { getDocumentReference } from '../../../src/services/firebase/firestore';
import { createHttpMediaStore } from '../../../src/services/media/httpMediaStore';
import { createMediaUrlResolver } from '../../../src/services/media/mediaUrls';
import { usePreferencesStore } from '../../../src/stores/preferencesStore';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { resetFileSystem } from './fakes/fileSystem';
import { countCommit, waitUntil } from './user';

/** The running test's backend. */
export let backend;

const dependencies = {
  mediaStore: createHttpMediaStore('memory'),
  operator: { name: 'Associazione Cortile', email: 'hello@cortile.test' },
};

async function connectBackend() {
  backend = await globalThis.startBackend();
  const { mediaUrl, ports, projectId, webUrl } = backend;
  const firebase = createFirebaseClient(
    { projectId, apiKey: 'emulator' },
    { host: `${HOST}:${ports.firestore}`, ssl: false },
  );
  connectAuthEmulator(firebase.auth, getOrigin(ports.auth), { disableWarnings: true });
  connectFunctionsEmulator(firebase.functions, HOST, ports.functions);
  const resolveMediaUrl = createMediaUrlResolver(`${mediaUrl}/objects`);
  Object.assign(dependencies, { firebase, resolveMediaUrl, webUrl });
  await backend.createUser('anna', { displayName: 'Anna' });
  await backend.createUser('bruno', { displayName: 'Bruno', verified: true });
}

async function disconnectBackend() {
  const functionErrors = await backend.stopBackend();
  await deleteApp(dependencies.firebase.app);
  expect(functionErrors).toEqual([]);
}

/**
 * Gives each test a fresh installation, and a database with the Sapienza students Anna (unverified)
 * and Bruno (verified). A console error or warning fails the test.
 */
export function setUpApp({ sharesDatabase = false } = {}) {
  registerApp(dependencies);
  const consoleMessages = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args).slice(0, 500)));
  }
  // Firestore warns of each refused commit, also of a transaction conflict that it then retries.
  setLogLevel('error');
  configure({ asyncUtilTimeout: 30_000 });

  (sharesDatabase ? beforeAll : beforeEach)(connectBackend);
  beforeEach(() => {
    // Listeners update the screens at any moment, as they do on a phone, and so outside `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    jest.clearAllMocks();
    resetFileSystem();
    setAppState('active');
    setConnectivity(true);
  });
  afterEach(async () => {
    cleanup();
    useSessionStore.setState(useSessionStore.getInitialState());
    usePreferencesStore.setState(usePreferencesStore.getInitialState());
    await AsyncStorage.clear();
    expect(consoleMessages.splice(0)).toEqual([]);
  });
  (sharesDatabase ? afterAll : afterEach)(disconnectBackend);
}

/**
 * Runs an action that signs in or out. That ends Firestore's listen stream, and the emulator fails
 * a concurrent write, so triggers wait for a read on the next stream, whether allowed or denied.
 */
export function changeSession(action) {
  return backend.pauseTriggers(async () => {
    await action();
    await Promise.allSettled([getDocFromServer(getDocumentReference('universities/sapienza'))]);
  });
}

/** Starts the app from a link to `path`, with the stored session of `userId` unless it is null. */
export async function launchApp(userId, path = '/') {
  cleanup();
  // The Auth emulator accepts plain JSON as a custom token.
  await changeSession(() =>
    userId ? signInWithToken(JSON.stringify({ uid: userId })) : signOutUser(),
  );
  useSessionStore.setState({ userId });
  setLaunchUrl(`cortile:/${path}`);
  render(
    <Profiler id="app" onRender={countCommit}>
      <App />
    </Profiler>,
  );
}

/** Waits until the collection at `path` holds exactly the `expected` records, and returns them. */
export function waitForRecords(path, expected) {
  return waitUntil(async () => {
    const records = await backend.listRecords(path);
    expect(records).toMatchObject(expected);
    return records;
  });
}

export function waitForData(path, expected) {
  return waitUntil(async () => expect(await backend.getData(path)).toMatchObject(expected));
}

export function getMailedCode() {
  return /\d{6}/.exec(backend.mails.at(-1).text)[0];
}

export function readStoredFile(url) {
  return backend.objects.get(url.replace('memory://', '')).body;
}
