import { DOWNLOAD_URL_LIFETIME_MS, getMediaKey } from '@cortile/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { getDependencies } from '../../services/dependencies';
import { fetchDownloadUrl } from '../../services/media/downloadUrls';
import { getLocalThumbnailUri } from '../../services/media/photoService';

const SIGNED_URL_REFRESH_MS = DOWNLOAD_URL_LIFETIME_MS / 2;

/** A photo in a phone's image cache needs no signature, so it shows offline too. */
async function fetchPrivateUri(url: string): Promise<string> {
  const cachePath = await Image.getCachePathAsync(url);
  return cachePath ? `file://${cachePath}` : fetchDownloadUrl(url);
}

/** The address of a record's photo: immediate for a public one, undefined at first otherwise. */
export function useMediaUri(url: string): string | undefined {
  const isPublic = getMediaKey(url).startsWith('public/');
  const { data: privateUri } = useQuery({
    queryKey: ['privateUri', isPublic ? null : url],
    queryFn: isPublic ? skipToken : () => fetchPrivateUri(url),
    networkMode: 'offlineFirst',
    staleTime: SIGNED_URL_REFRESH_MS,
    gcTime: SIGNED_URL_REFRESH_MS,
    refetchInterval: SIGNED_URL_REFRESH_MS,
    meta: { isTransient: true },
  });
  return isPublic ? getDependencies().resolveMediaUrl(url) : privateUri;
}

export function useLocalThumbnailUri(photoId: string): string | undefined {
  return useQuery({
    queryKey: ['localThumbnail', photoId],
    queryFn: () => getLocalThumbnailUri(photoId),
    networkMode: 'always',
    gcTime: 0,
    meta: { isTransient: true },
  }).data;
}
