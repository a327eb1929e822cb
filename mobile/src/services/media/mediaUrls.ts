import { getMediaKey } from '@cortile/domain/media';

export function createMediaUrlResolver(baseUrl: string) {
  return (url: string) => `${baseUrl}/${getMediaKey(url)}`;
}
