import { randomUUID } from 'node:crypto';
import type { ObjectStore } from '@cortile/functions/src/media/objectStore';

type StoredObject = { body: Buffer; contentType: string };

/** What a signed URL permits. */
type Grant = {
  method: string;
  key: string;
  expiresAt: number;
  contentType?: string;
  size?: number;
};

export type MemoryObjectStore = ObjectStore & {
  objects: Map<string, StoredObject>;
  findGrant: (signature: string, method: string, key: string) => Grant | undefined;
};

/** Keeps files in memory. `createMediaRouter` serves the URLs that it signs, under `baseUrl`. */
export function createMemoryObjectStore(baseUrl: string): MemoryObjectStore {
  const objects = new Map<string, StoredObject>();
  const grants = new Map<string, Grant>();

  function signUrl(grant: Omit<Grant, 'expiresAt'>, lifetimeMs: number): string {
    const signature = randomUUID();
    grants.set(signature, { ...grant, expiresAt: Date.now() + lifetimeMs });
    return `${baseUrl}/objects/${grant.key}?signature=${signature}`;
  }

  return {
    objects,
    findGrant(signature, method, key) {
      const grant = grants.get(signature);
      const isValid = grant?.method === method && grant.key === key && grant.expiresAt > Date.now();
      return isValid ? grant : undefined;
    },
    signUpload: (key, { contentType, size, lifetimeMs }) =>
      Promise.resolve({
        uploadUrl: signUrl({ method: 'PUT', key, contentType, size }, lifetimeMs),
        headers: { 'Content-Type': contentType },
      }),
    signDownload: (key, lifetimeMs) => Promise.resolve(signUrl({ method: 'GET', key }, lifetimeMs)),
    removeObjects(keys) {
      for (const key of keys) objects.delete(key);
      return Promise.resolve();
    },
    removeByPrefix(prefix) {
      for (const key of objects.keys()) if (key.startsWith(prefix)) objects.delete(key);
      return Promise.resolve();
    },
    copyObject(sourceKey, targetKey) {
      const object = objects.get(sourceKey);
      if (object) objects.set(targetKey, object);
      return Promise.resolve();
    },
  };
}
