import { MEDIA_FORMATS, MINUTE_MS, parseMediaKey } from '@cortile/domain';
import type { ObjectStore } from '@cortile/functions/src/media/objectStore';
import { devServerOrigin } from '../backend/environment';
import type { MediaFaults } from './mediaRouter';

async function sendJson(method: string, path: string, body: unknown): Promise<unknown> {
  const response = await fetch(`${devServerOrigin}/media/${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Forwards each method to the one fake in the dev server's process. */
export const remoteObjectStore = new Proxy({} as ObjectStore, {
  get:
    (_target, name: string) =>
    async (...args: unknown[]) =>
      ((await sendJson('POST', `methods/${name}`, args)) as { result: unknown }).result,
});

export async function setMediaFaults(faults: Partial<MediaFaults>): Promise<void> {
  await sendJson('PUT', 'faults', faults);
}

/** Puts a file in the fake and returns the URL that a record holds. */
export async function putObject(key: string, body: Buffer): Promise<string> {
  const media = parseMediaKey(key);
  if (!media) throw new Error(`Invalid media key ${key}.`);
  const { uploadUrl, headers } = await remoteObjectStore.signUpload(key, {
    contentType: MEDIA_FORMATS[media.extension].contentType,
    size: body.length,
    lifetimeMs: MINUTE_MS,
  });
  await fetch(uploadUrl, { method: 'PUT', headers, body: new Uint8Array(body) });
  return `memory://${key}`;
}
