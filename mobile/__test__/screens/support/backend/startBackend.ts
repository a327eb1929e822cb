import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import express from 'express';
import { deleteApp, getApp } from 'firebase-admin/app';
import { ports } from '../../../../../dev/backend/environment';
import { createMediaRouter } from '../../../../../dev/fakes/mediaRouter';
import { createMemoryObjectStore } from '../../../../../dev/fakes/memoryObjectStore';
import { DEV_HMAC_SECRET } from '../../../../../dev/functions-entry/hmacSecret';
import { getOrigin, HOST } from '../../../../../dev/ports';
import { buildRules } from '../../../../../firestore/buildRules';
import { createServices } from '../../../../../functions/src/common/services';
import { createFunctions } from '../../../../../functions/src/createFunctions';
import { buildUnsubscribeUrl } from '../../../../../functions/src/notifications/unsubscribe';
import { seedReferenceData } from '../../../../../functions/src/profile/referenceData';
import { startFunctionsRuntime } from './functionsRuntime';
import { createRecordHelpers } from './records';

/**
 * The real rules, callables and triggers, on a new emulator project. Clearing a shared project is
 * unreliable: the emulator fails a write that coincides with the end of a listen stream.
 */
export async function startBackend() {
  const projectId = `demo-screens-${randomUUID().slice(0, 8)}`;
  process.env.GCLOUD_PROJECT = projectId;
  await initializeTestEnvironment({ projectId, firestore: { rules: buildRules() } });

  const app = express();
  const server = app.listen(0, HOST);
  // Closing an idle socket races with a client that reuses it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  const { port } = server.address();
  const mediaUrl = `${getOrigin(port)}/media`;

  const mails = [];
  const dependencies = {
    clock: Date,
    hmacSecret: DEV_HMAC_SECRET,
    mailer: { send: async (mail) => void mails.push(mail) },
    objectStore: createMemoryObjectStore(mediaUrl),
    webUrl: 'https://cortile.test',
  };
  const services = createServices(dependencies);
  const functions = createFunctions(() => dependencies);
  await seedReferenceData(services.db);
  const runtime = await startFunctionsRuntime(services.db, functions);
  app.use('/media', createMediaRouter(dependencies.objectStore));
  app.post('/:projectId/:region/:name', express.json(), runtime.handleRequest);

  return {
    ...createRecordHelpers(services),
    callFunction: runtime.callFunction,
    mails,
    mediaUrl,
    objects: dependencies.objectStore.objects,
    pauseTriggers: runtime.pauseTriggers,
    ports: { ...ports, functions: port },
    projectId,
    webUrl: dependencies.webUrl,
    getUnsubscribePath: (userId) => buildUnsubscribeUrl({ ...services, webUrl: '' }, userId),
    runDailyCleanup: () => runtime.pauseTriggers(() => functions.runDailyCleanup.run({})),
    /** Resolves to the unexpected errors that functions have thrown. */
    async stopBackend() {
      const errors = await runtime.stopRuntime();
      server.close().closeAllConnections();
      await services.db.terminate();
      await deleteApp(getApp());
      return errors;
    },
  };
}
