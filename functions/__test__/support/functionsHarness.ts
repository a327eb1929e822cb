import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { clearFirestore } from '../../../dev/backend/emulators';
import { createMemoryObjectStore } from '../../../dev/fakes/memoryObjectStore';
import { DEV_HMAC_SECRET } from '../../../dev/functions-entry/hmacSecret';
import { createAccount } from '../../../dev/seed/accounts';
import { createFunctions } from '../../src/createFunctions';
import { seedReferenceData } from '../../src/profile/referenceData';

/**
 * Runs the real functions in this process, on an emulator project of their own. Triggers do not fire
 * there by themselves: a test delivers each event, as often and in whatever order it needs.
 */
export function setUpFunctions() {
  const projectId = `demo-functions-${process.env.JEST_WORKER_ID}`;
  process.env.GCLOUD_PROJECT = projectId;
  const app = initializeApp({ projectId }, 'test');
  const db = getFirestore(app);
  const mails = [];
  const mailer = { send: jest.fn(async (mail) => void mails.push(mail)) };
  const objectStore = createMemoryObjectStore('http://127.0.0.1/media');
  const clock = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };
  const dependencies = {
    clock,
    hmacSecret: DEV_HMAC_SECRET,
    mailer,
    objectStore,
    webUrl: 'https://cortile.test',
  };
  const functions = createFunctions(() => dependencies);

  beforeEach(async () => {
    await clearFirestore(projectId);
    await seedReferenceData(db);
    mails.length = 0;
    objectStore.objects.clear();
    clock.offsetMs = 0;
  });
  afterAll(() => Promise.all(getApps().map(deleteApp)));

  /** `userId` is null for a signed-out caller. A refusal rejects with `details.code`. */
  function callFunction(name, userId, data, ipAddress = '127.0.0.1') {
    const auth = userId ? { uid: userId } : undefined;
    return functions[name].run({ auth, data, rawRequest: { headers: {}, ip: ipAddress } });
  }

  return {
    projectId,
    db,
    clock,
    functions,
    mailer,
    mails,
    objectStore,
    services: { ...dependencies, db, auth: getAuth(app) },
    callFunction,
    createUser: (id, fields = {}) => createAccount(db, { id, ...fields }),
    getData: async (path) => (await db.doc(path).get()).data(),
    /** The event that a create trigger receives for the existing document at `path`. */
    getCreateEvent: async (path) => ({ data: await db.doc(path).get() }),
    /** Runs `write(reference)` and returns the event that a write trigger receives for it. */
    async captureWriteEvent(path, write) {
      const before = await db.doc(path).get();
      await write(db.doc(path));
      return { data: { before, after: await db.doc(path).get() } };
    },
    /** Writes `count` documents; `buildEntry(index)` returns `[path, data]`. */
    async seedBulk(count, buildEntry) {
      for (let start = 0; start < count; start += 500) {
        const batch = db.batch();
        for (let index = start; index < Math.min(count, start + 500); index++) {
          const [path, data] = buildEntry(index);
          batch.set(db.doc(path), data);
        }
        await batch.commit();
      }
    },
    /** Uploads as the app would, and returns the URL for a record. */
    async uploadFile(userId, key) {
      await callFunction('createMediaUpload', userId, { key, size: 1 });
      for (const objectKey of [key, key.replace('.jpg', '.thumb.jpg')]) {
        objectStore.objects.set(objectKey, { body: Buffer.from('x'), contentType: 'image/jpeg' });
      }
      return `memory://${key}`;
    },
  };
}

/** Resolves to the typed error code of a refused call, or to `ok`. */
export function getOutcome(call) {
  return call.then(
    () => 'ok',
    (error) => error.details?.code ?? Promise.reject(error),
  );
}
