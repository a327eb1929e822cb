import { setTimeout } from 'node:timers/promises';
import type { ObjectStore } from '@cortile/functions/src/media/objectStore';
import express, { Router, type Request, type Response } from 'express';
import type { MemoryObjectStore } from './memoryObjectStore';

/** The next `failureCount` uploads get HTTP 503, and every upload waits `delayMs` first. */
export type MediaFaults = { failureCount: number; delayMs: number };

const NO_FAULTS: MediaFaults = { failureCount: 0, delayMs: 0 };

/** Media players seek with Range requests. Like S3, this ignores a header with several ranges. */
function sendByteRange(request: Request, response: Response, body: Buffer) {
  const ranges = request.range(body.length);
  response.set('Accept-Ranges', 'bytes');
  if (ranges === -1)
    return response.status(416).set('Content-Range', `bytes */${body.length}`).end();
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  if (!range) return response.send(body);
  return response
    .status(206)
    .set('Content-Range', `bytes ${range.start}-${range.end}/${body.length}`)
    .send(body.subarray(range.start, range.end + 1));
}

/** Serves the fake as a bucket would, plus its faults and its methods for other processes. */
export function createMediaRouter(store: MemoryObjectStore): Router {
  let faults = { ...NO_FAULTS };

  function parseRequest({ method, path, query }: Request) {
    const key = path.replace('/objects/', '');
    return { key, grant: store.findGrant(query.signature as string, method, key) };
  }

  return Router()
    .put(
      '/objects/*key',
      express.raw({ type: '*/*', limit: '64mb' }),
      async (request, response) => {
        const { key, grant } = parseRequest(request);
        const body = request.body as Buffer;
        const contentType = request.get('Content-Type') ?? '';
        await setTimeout(faults.delayMs);
        if (faults.failureCount-- > 0) return response.sendStatus(503);
        if (grant?.contentType !== contentType || grant.size !== body.length) {
          return response.sendStatus(403);
        }
        if (store.objects.has(key)) return response.sendStatus(412);
        store.objects.set(key, { body, contentType });
        return response.sendStatus(200);
      },
    )
    .get('/objects/*key', (request, response) => {
      const { key, grant } = parseRequest(request);
      if (!key.startsWith('public/') && !grant) return response.sendStatus(403);
      const object = store.objects.get(key);
      if (!object) return response.sendStatus(404);
      response.type(object.contentType).set('Cache-Control', 'max-age=3600');
      return sendByteRange(request, response, object.body);
    })
    .get('/objects', (_request, response) => response.sendStatus(403))
    .put('/faults', express.json(), (request, response) => {
      faults = { ...NO_FAULTS, ...(request.body as Partial<MediaFaults>) };
      response.json(faults);
    })
    .post('/methods/:name', express.json({ limit: '8mb' }), async (request, response) => {
      const methods = store as Record<keyof ObjectStore, (...args: never[]) => Promise<unknown>>;
      const name = request.params.name as keyof ObjectStore;
      response.json({ result: await methods[name](...(request.body as never[])) });
    });
}
