import { AppError } from '@cortile/domain/common';
import type { MediaStore } from '@cortile/domain/media';
import { callFunction } from '../firebase/callFunction';
import { putFile } from './putFile';

const HTTP_OK = 200;
// The signed URL forbids an overwrite, so this status means that an earlier attempt succeeded.
const HTTP_PRECONDITION_FAILED = 412;

/** Uploads to a URL that `createMediaUpload` signs. Returned URLs have the form `scheme://key`. */
export function createHttpMediaStore(scheme: string): MediaStore {
  return {
    async upload(file, key, onProgress) {
      const upload = await callFunction('createMediaUpload', { key, size: file.size });
      const status = await putFile(file.uri, upload, onProgress).catch((error: unknown) => {
        throw new AppError('upload_failed', `PUT of key ${key} failed: ${String(error)}`);
      });
      if (status !== HTTP_OK && status !== HTTP_PRECONDITION_FAILED) {
        throw new AppError('upload_failed', `PUT of key ${key} returned HTTP ${status}.`);
      }
      return { url: `${scheme}://${key}` };
    },
    async remove(url) {
      await callFunction('deleteMedia', { url });
    },
  };
}
