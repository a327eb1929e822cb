import { createReleaseDependencies } from '../src/releaseDependencies';

const SETTINGS = {
  HMAC_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:587',
  MAIL_FROM: 'hello@cortile.test',
  S3_BUCKET_URL: 'https://storage.cortile.test/bucket/',
  S3_REGION: 'eu-south-1',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'secret',
  WEB_URL: 'https://cortile.test',
};

test.each(Object.keys(SETTINGS))('names the missing setting %s', (name) => {
  expect(() => createReleaseDependencies({ ...SETTINGS, [name]: undefined })).toThrow(
    `${name} is missing`,
  );
});

test.each(['S3_BUCKET_URL', 'WEB_URL'])('refuses an http: %s', (name) => {
  expect(() => createReleaseDependencies({ ...SETTINGS, [name]: 'http://cortile.test' })).toThrow(
    `${name} must be an https: URL`,
  );
});

test('binds a signed upload to its type and size, and forbids an overwrite', async () => {
  const { objectStore } = createReleaseDependencies(SETTINGS);
  const { uploadUrl } = await objectStore.signUpload('public/a/b.jpg', {
    contentType: 'image/jpeg',
    size: 5,
    lifetimeMs: 60_000,
  });
  const { pathname, searchParams } = new URL(uploadUrl);
  expect(pathname).toBe('/bucket/public/a/b.jpg');
  expect(searchParams.get('X-Amz-Expires')).toBe('60');
  expect(searchParams.get('X-Amz-SignedHeaders')).toBe(
    'content-length;content-type;host;if-none-match',
  );
});
