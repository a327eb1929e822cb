/** The S3-compatible server on which `npm run test:storage` creates and removes its own bucket. */
export function getS3ServerSettings() {
  const { CORTILE_S3_URL = '', CORTILE_S3_REGION = 'us-east-1' } = process.env;
  const url = URL.parse(CORTILE_S3_URL);
  if (!url?.password) {
    throw new Error(
      'Set CORTILE_S3_URL to an S3-compatible server, as http://<access key>:<secret key>@<host>:<port>.',
    );
  }
  return {
    origin: url.origin,
    region: CORTILE_S3_REGION,
    accessKeyId: decodeURIComponent(url.username),
    secretAccessKey: decodeURIComponent(url.password),
  };
}
