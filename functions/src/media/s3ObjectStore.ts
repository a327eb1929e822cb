import { SECOND_MS } from '@cortile/domain';
import { XMLParser } from 'fast-xml-parser';
import type { ObjectStore } from './objectStore';
import { createS3Client, type S3Settings } from './s3Client';

type ObjectListing = { Contents?: { Key: string }[]; NextContinuationToken?: string };

const MAX_CONCURRENT_DELETES = 16;
const HTTP_NOT_FOUND = 404;

const xmlParser = new XMLParser({ parseTagValue: false, isArray: (name) => name === 'Contents' });

export function createS3ObjectStore(settings: S3Settings): ObjectStore {
  const { bucketUrl } = settings;
  const { bucketName, client, sendRequest } = createS3Client(settings);

  async function signUrl(method: string, key: string, lifetimeMs: number, headers = {}) {
    const url = `${bucketUrl}/${key}?X-Amz-Expires=${Math.ceil(lifetimeMs / SECOND_MS)}`;
    // Without allHeaders, aws4fetch leaves Content-Length and Content-Type out of the signature.
    const aws = { signQuery: true, allHeaders: true };
    return (await client.sign(url, { method, headers, aws })).url;
  }

  async function listObjects(parameters: Record<string, string>): Promise<ObjectListing> {
    const query = new URLSearchParams({ 'list-type': '2', ...parameters });
    const body = await sendRequest('GET', `?${query.toString()}`);
    return (xmlParser.parse(body) as { ListBucketResult: ObjectListing }).ListBucketResult;
  }

  async function removeObjects(keys: readonly string[]): Promise<void> {
    // The workers share one iterator, so each key is taken once.
    const pendingKeys = keys.values();
    const runWorker = async () => {
      for (const key of pendingKeys) await sendRequest('DELETE', `/${key}`);
    };
    await Promise.all(Array.from({ length: MAX_CONCURRENT_DELETES }, runWorker));
  }

  return {
    async signUpload(key, { contentType, size, lifetimeMs }) {
      const headers = { 'Content-Type': contentType, 'If-None-Match': '*' };
      // The HTTP client sets Content-Length itself, so it is signed but not returned.
      const signedHeaders = { ...headers, 'Content-Length': String(size) };
      return { uploadUrl: await signUrl('PUT', key, lifetimeMs, signedHeaders), headers };
    },
    signDownload: (key, lifetimeMs) => signUrl('GET', key, lifetimeMs),
    removeObjects,
    async removeByPrefix(prefix) {
      let token: string | undefined;
      do {
        const page = await listObjects({ prefix, ...(token && { 'continuation-token': token }) });
        await removeObjects(page.Contents?.map((object) => object.Key) ?? []);
        token = page.NextContinuationToken;
      } while (token);
    },
    async copyObject(sourceKey, targetKey) {
      const headers = { 'x-amz-copy-source': `/${bucketName}/${sourceKey}` };
      try {
        await sendRequest('PUT', `/${targetKey}`, { headers });
      } catch (error) {
        // Servers differ in the status that they give a copy whose source is missing.
        const { status } = await client.fetch(`${bucketUrl}/${sourceKey}`, { method: 'HEAD' });
        if (status !== HTTP_NOT_FOUND) throw error;
      }
    },
  };
}
