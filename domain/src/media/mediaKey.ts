import * as v from 'valibot';

const MEGABYTE = 1024 * 1024;

export const MAX_VIDEO_MEGABYTES = 50;
export const MAX_VIDEO_BYTES = MAX_VIDEO_MEGABYTES * MEGABYTE;

/** The extension of a key fixes the content type and size limit of its upload. */
export const MEDIA_FORMATS = {
  jpg: { contentType: 'image/jpeg', maxBytes: 5 * MEGABYTE },
  m4a: { contentType: 'audio/mp4', maxBytes: 5 * MEGABYTE },
  mov: { contentType: 'video/quicktime', maxBytes: MAX_VIDEO_BYTES },
  mp4: { contentType: 'video/mp4', maxBytes: MAX_VIDEO_BYTES },
} as const;

export type MediaExtension = keyof typeof MEDIA_FORMATS;

/** Who can read a file. `scopeId` is a conversation id or a university id. */
export type MediaAudience =
  { scope: 'public' } | { scope: 'conversations' | 'hubs'; scopeId: string };

export type ParsedMediaKey = MediaAudience & { ownerId: string; extension: MediaExtension };

export const MEDIA_SCOPES = ['public', 'conversations', 'hubs'] as const;

const KEY_PATTERN = /^(\w+)\/([\w-]{1,128})\/(?:([\w-]{1,200})\/)?[\w-]{1,64}(?:\.thumb)?\.(\w+)$/;
const SCHEME_PATTERN = /^[a-z]{1,10}:\/\//;

function isMediaExtension(text: string): text is MediaExtension {
  return Object.hasOwn(MEDIA_FORMATS, text);
}

export function buildMediaKey(audience: MediaAudience, ownerId: string, fileName: string): string {
  return audience.scope === 'public'
    ? `public/${ownerId}/${fileName}`
    : `${audience.scope}/${ownerId}/${audience.scopeId}/${fileName}`;
}

export function parseMediaKey(key: string): ParsedMediaKey | null {
  const [, scope, ownerId, scopeId, extension = ''] = KEY_PATTERN.exec(key) ?? [];
  if (!ownerId || !isMediaExtension(extension)) return null;
  if (extension !== 'jpg' && key.includes('.thumb.')) return null;
  if (scope === 'public' && !scopeId) return { scope, ownerId, extension };
  if ((scope === 'conversations' || scope === 'hubs') && scopeId) {
    return { scope, scopeId, ownerId, extension };
  }
  return null;
}

/** A record holds `<scheme>://<key>`, never an address, so it cannot point at a third party. */
export function getMediaKey(url: string): string {
  return url.replace(SCHEME_PATTERN, '');
}

/** Works on a key or a URL. Anything but a photo is returned unchanged. */
export function getThumbnailPath(path: string): string {
  return path.replace(/\.jpg$/, '.thumb.jpg');
}

export function getOriginalPath(path: string): string {
  return path.replace(/\.thumb\.jpg$/, '.jpg');
}

export const mediaUrlSchema = v.pipe(
  v.string(),
  v.check((url) => SCHEME_PATTERN.test(url) && parseMediaKey(getMediaKey(url)) !== null),
);

export function isOwnPublicPhoto(url: string, ownerId: string): boolean {
  const media = parseMediaKey(getMediaKey(url));
  return (
    SCHEME_PATTERN.test(url) &&
    url === getOriginalPath(url) &&
    media?.scope === 'public' &&
    media.ownerId === ownerId &&
    url.endsWith('.jpg')
  );
}
