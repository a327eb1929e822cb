import { getThumbnailPath } from '@cortile/domain';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';

/** The file that `MediaImage` cached for the photo at `url`, if any. A browser has none. */
export function useCachedThumbnailUri(url: string): string | null {
  const { data: path } = useQuery({
    queryKey: ['cachedThumbnail', url],
    queryFn: () => Image.getCachePathAsync(getThumbnailPath(url)),
    networkMode: 'always',
    gcTime: 0,
    meta: { isTransient: true },
  });
  return path ? `file://${path}` : null;
}
