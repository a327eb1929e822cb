import { once } from 'node:events';
import express from 'express';
import { createMediaRouter } from '../../../../dev/fakes/mediaRouter';
import { createMemoryObjectStore } from '../../../../dev/fakes/memoryObjectStore';
import { getOrigin, HOST } from '../../../../dev/ports';
import { describeStorageContract } from '../../objectStorage/storageContract';

let server;

describeStorageContract(async () => {
  const app = express();
  server = app.listen(0, HOST);
  // Closing an idle socket races with a client that reuses it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  const origin = getOrigin(server.address().port);
  const objectStore = createMemoryObjectStore(origin);
  app.use(createMediaRouter(objectStore));
  return { objectStore, bucketUrl: `${origin}/objects` };
});

afterAll(() => once(server.close(), 'close'));
