import { getThumbnailPath, HOUR_MS, MINUTE_MS } from '@cortile/domain';
import { setUpFunctions } from '../../../functions/__test__/support/functionsHarness';
import * as mediaFunctions from '../../../functions/src/media';
import { callFunction } from '../../src/services/firebase/callFunction';
import { fetchDownloadUrl } from '../../src/services/media/downloadUrls';
import { createHttpMediaStore } from '../../src/services/media/httpMediaStore';
import { createMediaUrlResolver } from '../../src/services/media/mediaUrls';
import { putFile } from '../../src/services/media/putFile';

// Only the two transports are replaced: callables run in process, and Node's fetch sends the file.
jest.mock('../../src/services/firebase/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('../../src/services/media/putFile', () => ({ putFile: jest.fn() }));

const CONTENT = '0123456789';

async function fetchStatus(url, options = {}) {
  const response = await fetch(url, options);
  await response.arrayBuffer();
  return response.status;
}

function putContent({ uploadUrl, headers }, body = CONTENT) {
  return fetchStatus(uploadUrl, { method: 'PUT', headers, body });
}

const fetchText = async (url) => (await fetch(url)).text();

const buildFile = (content = CONTENT) => ({ uri: `data:,${content}`, size: content.length });

/** What every bucket must do. `startStorage` resolves to `{ objectStore, bucketUrl }`. */
export function describeStorageContract(startStorage) {
  const { createUser, db, services } = setUpFunctions();
  const mediaStore = createHttpMediaStore('media');
  let objectStore, bucketUrl, resolveMediaUrl;

  const signUpload = (key) => callFunction('createMediaUpload', { key, size: CONTENT.length });
  const constraints = { contentType: 'image/jpeg', size: CONTENT.length, lifetimeMs: MINUTE_MS };
  const fetchSignedStatus = async (key) =>
    fetchStatus(await objectStore.signDownload(key, MINUTE_MS));

  beforeAll(async () => {
    ({ objectStore, bucketUrl } = await startStorage());
    resolveMediaUrl = createMediaUrlResolver(bucketUrl);
    putFile.mockImplementation(async (uri, upload) => putContent(upload, await fetchText(uri)));
    callFunction.mockImplementation((name, data) =>
      mediaFunctions[name](() => ({ ...services, objectStore })).run({
        auth: { uid: 'anna' },
        data,
      }),
    );
  });
  beforeEach(() => createUser('anna'));

  test('serves a public upload by link, whole and by byte range', async () => {
    const { url } = await mediaStore.upload(buildFile(), 'public/anna/room.jpg');

    const response = await fetch(resolveMediaUrl(url));
    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(await response.text()).toBe(CONTENT);

    const rangeResponse = await fetch(resolveMediaUrl(url), { headers: { Range: 'bytes=2-4' } });
    expect(rangeResponse.status).toBe(206);
    expect(rangeResponse.headers.get('Content-Range')).toBe('bytes 2-4/10');
    expect(await rangeResponse.text()).toBe('234');
    expect(await fetchStatus(resolveMediaUrl(url), { headers: { Range: 'bytes=99-' } })).toBe(416);
  });

  test('refuses an upload whose size, type or key differs from the signed one', async () => {
    const upload = await signUpload('public/anna/bound.jpg');
    const htmlHeaders = { ...upload.headers, 'Content-Type': 'text/html' };
    const otherKeyUrl = upload.uploadUrl.replace('/anna/', '/bruno/');

    expect(await putContent(upload, `${CONTENT}+`)).toBe(403);
    expect(await putContent(upload, CONTENT.slice(1))).toBe(403);
    expect(await putContent({ ...upload, headers: htmlHeaders })).toBe(403);
    expect(await putContent({ ...upload, uploadUrl: otherKeyUrl })).toBe(403);
    expect(await putContent({ ...upload, uploadUrl: upload.uploadUrl.split('?')[0] })).toBe(403);
    expect(await putContent(upload)).toBe(200);
  });

  test('refuses an overwrite, which a retried upload takes as success', async () => {
    const key = 'public/anna/original.jpg';
    const { url } = await mediaStore.upload(buildFile(), key);
    const upload = await signUpload(key);
    const unconditionalUpload = { ...upload, headers: { 'Content-Type': 'image/jpeg' } };

    expect(await putContent(upload, 'abcdefghij')).toBe(412);
    expect([403, 412]).toContain(await putContent(unconditionalUpload, 'abcdefghij'));
    expect(await mediaStore.upload(buildFile('abcdefghij'), key)).toEqual({ url });
    expect(await fetchText(resolveMediaUrl(url))).toBe(CONTENT);
  });

  test('refuses expired upload and download URLs', async () => {
    const key = 'conversations/anna/chat/expired.jpg';
    jest.useFakeTimers({
      now: Date.now() - HOUR_MS,
      doNotFake: ['nextTick', 'setTimeout', 'clearTimeout', 'setImmediate'],
    });
    const expiredUpload = await objectStore.signUpload(key, constraints);
    const expiredDownloadUrl = await objectStore.signDownload(key, MINUTE_MS);
    jest.useRealTimers();

    expect(await putContent(expiredUpload)).toBe(403);
    expect(await putContent(await objectStore.signUpload(key, constraints))).toBe(200);
    expect(await fetchStatus(expiredDownloadUrl)).toBe(403);
    expect(await fetchSignedStatus(key)).toBe(200);
  });

  test.each(['', '?list-type=2', '?list-type=2&prefix=public/'])(
    'refuses an unsigned listing with the query "%s"',
    async (query) => expect(await fetchStatus(bucketUrl + query)).toBe(403),
  );

  test('serves chat media through a signed URL only', async () => {
    await db.doc('conversations/chat').set({ memberIds: ['anna', 'bruno'] });
    const { url } = await mediaStore.upload(buildFile(), 'conversations/anna/chat/photo.jpg');

    expect(await fetchStatus(resolveMediaUrl(url))).toBe(403);
    expect(await fetchText(await fetchDownloadUrl(url))).toBe(CONTENT);
  });

  test('removes a photo with its thumbnail, also when repeated', async () => {
    const keys = ['public/anna/removed.jpg', getThumbnailPath('public/anna/removed.jpg')];
    for (const key of keys) await mediaStore.upload(buildFile(), key);

    await mediaStore.remove(`media://${keys[0]}`);
    await mediaStore.remove(`media://${keys[0]}`);
    expect(await Promise.all(keys.map(fetchSignedStatus))).toEqual([404, 404]);
  });

  test('keeps a private copy after its source is removed, and ignores a missing source', async () => {
    const { url } = await mediaStore.upload(buildFile(), 'public/anna/source.jpg');
    await objectStore.copyObject('public/anna/source.jpg', 'copies/first.jpg');
    await mediaStore.remove(url);
    await objectStore.copyObject('public/anna/source.jpg', 'copies/first.jpg');
    await objectStore.copyObject('public/anna/source.jpg', 'copies/second.jpg');

    const response = await fetch(await objectStore.signDownload('copies/first.jpg', MINUTE_MS));
    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(await response.text()).toBe(CONTENT);
    expect(await fetchStatus(`${bucketUrl}/copies/first.jpg`)).toBe(403);
    expect(await fetchSignedStatus('copies/second.jpg')).toBe(404);
  });

  test('removes more than 1,000 files by prefix and none outside it', async () => {
    const keys = Array.from(
      { length: 1005 },
      (_, index) => `hubs/carla/u${index % 3}/${index}.jpg`,
    );
    const otherKey = 'hubs/carla2/u0/0.jpg';
    for (const key of [...keys, otherKey]) {
      expect(await putContent(await objectStore.signUpload(key, constraints))).toBe(200);
    }

    await objectStore.removeByPrefix('hubs/carla/');
    await objectStore.removeByPrefix('hubs/nobody/');

    for (const key of keys) expect(await fetchSignedStatus(key)).toBe(404);
    expect(await fetchSignedStatus(otherKey)).toBe(200);
  }, 600_000);
}
