import { DOWNLOAD_URL_LIFETIME_MS, getMediaKey } from '@cortile/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { getDependencies } from '../../services/dependencies';
import { fetchDownloadUrl } from '../../services/media/downloadUrls';
import { getLocalThumbnailUri } from '../../services/media/photoService';

const SIGNED_URL_REFRESH_MS = DOWNLOAD_URL_LIFETIME_MS / 2;

/** The address of a record's file: immediate for a public one, undefined until signed otherwise. */
export function useMediaUri(url: string): string | undefined {
  const isPublic = getMediaKey(url).startsWith('public/');
  const { data: signedUrl } = useQuery({
    queryKey: ['downloadUrl', isPublic ? null : url],
    queryFn: isPublic ? skipToken : () => fetchDownloadUrl(url),
    staleTime: SIGNED_URL_REFRESH_MS,
    gcTime: SIGNED_URL_REFRESH_MS,
    refetchInterval: SIGNED_URL_REFRESH_MS,
    meta: { isTransient: true },
  });
  return isPublic ? getDependencies().resolveMediaUrl(url) : signedUrl;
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
