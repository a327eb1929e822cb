import { AwsClient } from 'aws4fetch';

export type S3Settings = {
  /** Path style, `https://<host>/<bucket>`: copies and policies need the bucket's name. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
};

export function createS3Client({ bucketUrl, ...credentials }: S3Settings) {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 3 });

  /** Resolves to the response body. `path` is appended to `bucketUrl`. */
  async function sendRequest(method: string, path: string, options: RequestInit = {}) {
    const response = await client.fetch(bucketUrl + path, { ...options, method });
    const body = await response.text();
    // A copy that fails midway has status 200 and an error document as its body.
    if (!response.ok || body.includes('<Error>')) {
      throw new Error(`${method} ${path} returned HTTP ${response.status}: ${body}`);
    }
    return body;
  }

  return { bucketName: new URL(bucketUrl).pathname.slice(1), client, sendRequest };
}
