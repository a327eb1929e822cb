import { useQuery } from '@tanstack/react-query';
import { fetchAttachmentUri } from '../../services/chat/attachmentService';
import type { AttachmentSource } from '../../types/chat';

/** Never refreshed while mounted, because a new signature would restart the player. */
export function useAttachmentUri(source: AttachmentSource) {
  return useQuery({
    queryKey: ['attachmentUri', source],
    queryFn: () => fetchAttachmentUri(source),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    meta: { isTransient: true },
  });
}
