import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { deleteAttachmentFile, uploadAttachmentFile } from '../../services/chat/attachmentService';
import { writeMessage } from '../../services/chat/messageService';
import { createOutbox, type Outbox } from '../../services/chat/outbox';
import { createOutboxStorage } from '../../storage/chat/outboxStorage';
import type { OutboxEntry } from '../../types/chat';
import { showErrorToast } from '../../utils/toast';
import { useUserId } from '../auth/useUserId';

// Each sign-in has its own query client, so no outbox passes from one account to the next.
const outboxes = new WeakMap<QueryClient, Outbox>();

function getOutbox(queryClient: QueryClient, userId: string): Outbox {
  const outbox =
    outboxes.get(queryClient) ??
    createOutbox({
      ...createOutboxStorage(userId),
      onStorageError: showErrorToast,
      uploadFile: uploadAttachmentFile,
      deleteFile: deleteAttachmentFile,
      writeMessage,
    });
  outboxes.set(queryClient, outbox);
  return outbox;
}

export function useOutbox(): Outbox {
  return getOutbox(useQueryClient(), useUserId());
}

export function useOutboxEntries(conversationId: string): OutboxEntry[] {
  return useStore(
    useOutbox().store,
    useShallow(({ entries }) => entries.filter((entry) => entry.conversationId === conversationId)),
  );
}
