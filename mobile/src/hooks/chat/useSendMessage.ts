import { buildResponseId, MAX_VIDEO_DURATION_SEC } from '@cortile/domain';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import {
  deleteAttachmentFile,
  importPhotoAttachment,
  importVideoAttachment,
  importVoiceAttachment,
} from '../../services/chat/attachmentService';
import type { MediaSource } from '../../services/media/mediaPicker';
import type { LocalAttachment, OutgoingContent, Recording } from '../../types/chat';
import { showErrorToast } from '../../utils/toast';
import { useUserId } from '../auth/useUserId';
import { pickPhotos } from '../media/pickPhotos';
import { pickVideo } from '../media/pickVideo';
import { useOutbox } from './useOutbox';

const MAX_PHOTOS_PER_PICK = 10;

/** The returned function queues a message. It returns false, after a toast, if that is refused. */
export function useSendMessage(conversationId: string) {
  const senderId = useUserId();
  const outbox = useOutbox();
  return (content: OutgoingContent): boolean => {
    const clientId = content.type === 'response' ? buildResponseId(content) : randomUUID();
    try {
      void outbox.enqueueMessage({ clientId, conversationId, senderId, content });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}

export function useSendAttachments(conversationId: string) {
  const sendMessage = useSendMessage(conversationId);
  const { mutate, isPending } = useMutation({
    mutationFn: (importAttachment: () => Promise<LocalAttachment>) => importAttachment(),
    async onSuccess(attachment) {
      if (!sendMessage(attachment)) await deleteAttachmentFile(attachment.file);
    },
    // Mutations in one scope run serially, which keeps their order and one decoded file in memory.
    scope: { id: 'attachmentImport' },
  });
  return {
    isImporting: isPending,
    sendPhotos: async (source: MediaSource) => {
      const images = await pickPhotos(source, MAX_PHOTOS_PER_PICK);
      for (const image of images) mutate(() => importPhotoAttachment(image));
    },
    sendVideo: async (source: MediaSource) => {
      const video = await pickVideo(source, MAX_VIDEO_DURATION_SEC);
      if (video) mutate(() => importVideoAttachment(video));
    },
    sendVoiceNote: (recording: Recording) => mutate(() => importVoiceAttachment(recording)),
  };
}

export type AttachmentSender = ReturnType<typeof useSendAttachments>;
