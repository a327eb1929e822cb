import { createHash } from 'node:crypto';
import { createS3Client, type S3Settings } from '../src/media/s3Client';

/** Anyone with the link can read under `public/`. Nothing can be listed or written unsigned. */
function buildBucketPolicy(bucketName: string): string {
  return JSON.stringify({
    Version: '2012-10-17',
    Statement: [
      {
        Effect: 'Allow',
        Principal: '*',
        Action: ['s3:GetObject'],
        Resource: [`arn:aws:s3:::${bucketName}/public/*`],
      },
    ],
  });
}

function buildCorsConfiguration(webOrigin: string): string {
  return `<CORSConfiguration xmlns="http://s3.amazonaws.com/doc/2006-03-01/">
  <CORSRule>
    <AllowedOrigin>${webOrigin}</AllowedOrigin>
    <AllowedMethod>GET</AllowedMethod>
    <AllowedMethod>PUT</AllowedMethod>
    <AllowedHeader>content-type</AllowedHeader>
    <AllowedHeader>if-none-match</AllowedHeader>
    <AllowedHeader>range</AllowedHeader>
    <MaxAgeSeconds>3600</MaxAgeSeconds>
  </CORSRule>
</CORSConfiguration>`;
}

/** Replaces the policy and the CORS rules of an existing bucket. */
export async function configureBucket(settings: S3Settings, webUrl: string): Promise<void> {
  const { bucketName, sendRequest } = createS3Client(settings);
  const documents = {
    policy: buildBucketPolicy(bucketName),
    cors: buildCorsConfiguration(new URL(webUrl).origin),
  };
  for (const [subresource, body] of Object.entries(documents)) {
    const headers = { 'Content-MD5': createHash('md5').update(body).digest('base64') };
    await sendRequest('PUT', `?${subresource}`, { headers, body });
  }
}
