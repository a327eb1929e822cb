import * as v from 'valibot';
import { DAY_MS, encodeIssue, type Bounds } from '../common';

export const PHOTO_MAX_EDGE_PX = 2048;
export const THUMBNAIL_MAX_EDGE_PX = 640;
/** The daily cleanup removes an upload that no record has used after this time. */
export const UNUSED_UPLOAD_LIFETIME_MS = 7 * DAY_MS;

/** The width at which the longer edge fits `maxEdge`. Never larger than `size.width`. */
export function getFittedWidth(size: { width: number; height: number }, maxEdge: number): number {
  const longerEdge = Math.max(size.width, size.height);
  return longerEdge > maxEdge ? Math.floor((size.width * maxEdge) / longerEdge) : size.width;
}

/** A photo in an editor: part of the saved record, or picked on this device since. */
export type DraftPhoto =
  | { source: 'saved'; id: string; url: string }
  | { source: 'local'; id: string; url: string | null };

export function toDraftPhotos(urls: readonly string[]): DraftPhoto[] {
  return urls.map((url) => ({ source: 'saved', id: url, url }));
}

/** Parses an editor's photos to their URLs, and fails until every upload has finished. */
export function createPhotosInputSchema({ min, max }: Bounds) {
  return v.pipe(
    v.custom<DraftPhoto[]>(Array.isArray),
    v.minLength(min, encodeIssue('media.validation.photoRequired')),
    v.maxLength(max, encodeIssue('media.validation.tooManyPhotos', { max })),
    v.check((photos) => photos.every((photo) => photo.url !== null)),
    v.transform((photos) => photos.flatMap((photo) => photo.url ?? [])),
  );
}
