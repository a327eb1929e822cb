import { SECOND_MS } from '@cortile/domain';
import { AwsClient } from 'aws4fetch';
import type { ObjectStore } from './objectStore';

export type S3Settings = {
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
};

export function createS3ObjectStore({ bucketUrl, ...credentials }: S3Settings): ObjectStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 3 });

  async function signUrl(method: string, key: string, lifetimeMs: number, headers = {}) {
    const url = `${bucketUrl}/${key}?X-Amz-Expires=${Math.ceil(lifetimeMs / SECOND_MS)}`;
    // Without allHeaders, aws4fetch leaves Content-Length and Content-Type out of the signature.
    const aws = { signQuery: true, allHeaders: true };
    return (await client.sign(url, { method, headers, aws })).url;
  }

  async function removeObject(key: string) {
    const response = await client.fetch(`${bucketUrl}/${key}`, { method: 'DELETE' });
    if (!response.ok) throw new Error(`DELETE of key ${key} returned HTTP ${response.status}.`);
  }

  return {
    async signUpload(key, { contentType, size, lifetimeMs }) {
      const headers = { 'Content-Type': contentType, 'If-None-Match': '*' };
      // The HTTP client sets Content-Length itself, so it is signed but not returned.
      const signedHeaders = { ...headers, 'Content-Length': String(size) };
      return { uploadUrl: await signUrl('PUT', key, lifetimeMs, signedHeaders), headers };
    },
    signDownload: (key, lifetimeMs) => signUrl('GET', key, lifetimeMs),
    async removeObjects(keys) {
      await Promise.all(keys.map(removeObject));
    },
  };
}
