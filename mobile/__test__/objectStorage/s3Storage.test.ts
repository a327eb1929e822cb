import { randomUUID } from 'node:crypto';
import { getS3ServerSettings } from '../../../dev/backend/s3Server';
import { configureBucket } from '../../../functions/scripts/configureBucket';
import { createS3Client } from '../../../functions/src/media/s3Client';
import { createS3ObjectStore } from '../../../functions/src/media/s3ObjectStore';
import { describeStorageContract } from './storageContract';

const WEB_ORIGIN = 'https://cortile.test';

const { origin, ...credentials } = getS3ServerSettings();
const bucketUrl = `${origin}/cortile-test-${randomUUID()}`;
const settings = { ...credentials, bucketUrl };
const objectStore = createS3ObjectStore(settings);
const { sendRequest } = createS3Client(settings);

describeStorageContract(async () => {
  await sendRequest('PUT', '');
  await configureBucket(settings, WEB_ORIGIN);
  return { objectStore, bucketUrl };
});

afterAll(async () => {
  await objectStore.removeByPrefix('');
  await sendRequest('DELETE', '');
});

test.each([
  [WEB_ORIGIN, WEB_ORIGIN],
  ['https://other.test', null],
])('answers the upload preflight of origin %s with %s', async (requestOrigin, expectedOrigin) => {
  const constraints = { contentType: 'image/jpeg', size: 1, lifetimeMs: 60_000 };
  const upload = await objectStore.signUpload('public/anna/cors.jpg', constraints);
  const response = await fetch(upload.uploadUrl, {
    method: 'OPTIONS',
    headers: {
      Origin: requestOrigin,
      'Access-Control-Request-Method': 'PUT',
      'Access-Control-Request-Headers': Object.keys(upload.headers).join().toLowerCase(),
    },
  });
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
});

test('rejects a copy or removal that the server refuses', async () => {
  const unauthorizedStore = createS3ObjectStore({ ...settings, secretAccessKey: 'invalid' });
  await expect(unauthorizedStore.copyObject('hubs/a.jpg', 'hubs/b.jpg')).rejects.toThrow(
    'HTTP 403',
  );
  await expect(unauthorizedStore.removeByPrefix('hubs/')).rejects.toThrow('HTTP 403');
  await expect(unauthorizedStore.removeObjects(['hubs/a.jpg'])).rejects.toThrow('HTTP 403');
});
