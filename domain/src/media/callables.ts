import * as v from 'valibot';
import { defineContract, HOUR_MS } from '../common';
import { mediaUrlSchema } from './mediaKey';

export const DOWNLOAD_URL_LIFETIME_MS = HOUR_MS;
export const MAX_DOWNLOAD_URLS_PER_CALL = 50;

export type SignedUpload = { uploadUrl: string; headers: Record<string, string> };

export const mediaCallables = {
  createMediaUpload: defineContract<SignedUpload>()(
    v.strictObject({
      key: v.pipe(v.string(), v.maxLength(500)),
      size: v.pipe(v.number(), v.integer(), v.minValue(1)),
    }),
  ),
  /** `downloadUrls` has the order of `urls`. */
  getMediaDownloadUrls: defineContract<{ downloadUrls: string[] }>()(
    v.strictObject({
      urls: v.pipe(v.array(mediaUrlSchema), v.maxLength(MAX_DOWNLOAD_URLS_PER_CALL)),
    }),
  ),
  deleteMedia: defineContract()(v.strictObject({ url: mediaUrlSchema })),
};
