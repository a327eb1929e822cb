import { getMediaKey } from '@cortile/domain';

export function createMediaUrlResolver(baseUrl: string) {
  return (url: string) => `${baseUrl}/${getMediaKey(url)}`;
}
