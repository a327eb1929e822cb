import {
  AppError,
  DOWNLOAD_URL_LIFETIME_MS,
  getMediaKey,
  getOriginalPath,
  MEDIA_FORMATS,
  MINUTE_MS,
} from '@cortile/domain';
import { defineAccountCallable, defineCallable } from '../common/defineCallable';
import { consumeRateLimit } from '../common/rateLimit';
import { assertInAudience, assertMediaOwner, requireMediaKey } from './mediaAccess';
import { isUploadUnused, registerUpload, removeUploads } from './uploads';

const UPLOAD_URL_LIFETIME_MS = 5 * MINUTE_MS;

export const createMediaUpload = defineAccountCallable(
  'createMediaUpload',
  ['new', 'active'],
  async (services, { key, size }, caller) => {
    const media = requireMediaKey(key);
    const { contentType, maxBytes } = MEDIA_FORMATS[media.extension];
    if (size > maxBytes) {
      throw new AppError('invalid_input', `Parameter size ${size} exceeds maxBytes ${maxBytes}.`);
    }
    assertMediaOwner(media, caller.id);
    await assertInAudience(services, media, caller.user);
    await consumeRateLimit(services, 'uploads', caller.id);
    await registerUpload(services, key, caller.id);
    return services.objectStore.signUpload(key, {
      contentType,
      size,
      lifetimeMs: UPLOAD_URL_LIFETIME_MS,
    });
  },
);

export const getMediaDownloadUrls = defineCallable(
  'getMediaDownloadUrls',
  async (services, { urls }, caller) => ({
    downloadUrls: await Promise.all(
      urls.map(getMediaKey).map(async (key) => {
        await assertInAudience(services, requireMediaKey(key), caller);
        return services.objectStore.signDownload(key, DOWNLOAD_URL_LIFETIME_MS);
      }),
    ),
  }),
);

/** Leaves a file that a record uses: that record's trigger removes it when the record drops it. */
export const deleteMedia = defineAccountCallable(
  'deleteMedia',
  ['new', 'active'],
  async (services, { url }, caller) => {
    const key = getOriginalPath(getMediaKey(url));
    assertMediaOwner(requireMediaKey(key), caller.id);
    if (await isUploadUnused(services, key)) await removeUploads(services, [key]);
  },
);
