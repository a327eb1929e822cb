import { AppError, MAX_UNSENT_COUNT, SECOND_MS } from '@cortile/domain';
import type { ErrorCode, MessageContent, MessageEnvelope, ProgressListener } from '@cortile/domain';
import type { LocalFile, OutboxEntry, OutgoingMessage } from '../../types/chat';
import { toAppError } from '../../utils/toAppError';
import { createOutboxQueue, type OutboxStorage } from './outboxQueue';
import { canRetry, getBackoffDelayMs } from './retryPolicy';

/** `uploadFile` and `writeMessage` must be idempotent: a lost acknowledgement repeats them. */
type OutboxOptions = OutboxStorage & {
  uploadFile: (
    file: LocalFile,
    envelope: MessageEnvelope,
    onProgress: ProgressListener,
  ) => Promise<string>;
  deleteFile: (file: LocalFile) => Promise<void>;
  writeMessage: (message: MessageEnvelope & MessageContent) => Promise<void>;
  getRetryDelayMs?: (failureCount: number) => number;
};

/**
 * Stores each message, then delivers it. Conversations are independent; within one, messages go out
 * one at a time, and a failed message holds the later ones until it is retried or removed.
 */
export function createOutbox(options: OutboxOptions) {
  const { uploadFile, deleteFile, writeMessage, getRetryDelayMs = getBackoffDelayMs } = options;
  const queue = createOutboxQueue(options);
  const activeConversationIds = new Set<string>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  // Not persisted: the server removes an unused upload after a week, so a restart uploads again.
  const attempts = new Map<string, { failureCodes: ErrorCode[]; mediaUrl?: string }>();
  let isRunning = false;

  function resetAttempts(clientId: string): void {
    attempts.delete(clientId);
    clearTimeout(retryTimers.get(clientId));
    retryTimers.delete(clientId);
  }

  function releaseEntry({ clientId, content }: OutboxEntry): void {
    resetAttempts(clientId);
    if (!('file' in content)) return;
    // The file goes last, so that a crash cannot leave a stored entry without its file.
    queue
      .waitUntilStored()
      .then(() => deleteFile(content.file))
      .catch(options.onStorageError);
  }

  /** For a discarded message, and for a sent one once the thread has the server's copy. */
  function removeMessages(clientIds: readonly string[]): void {
    const removed = queue.getEntries().filter(({ clientId }) => clientIds.includes(clientId));
    if (removed.length === 0) return;
    queue.setEntries(queue.getEntries().filter((entry) => !removed.includes(entry)));
    removed.forEach(releaseEntry);
    void flushQueue();
  }

  function scheduleRetry(clientId: string, delayMs: number, retry: () => unknown): void {
    const timer = setTimeout(() => {
      retryTimers.delete(clientId);
      retry();
    }, delayMs);
    retryTimers.set(clientId, timer);
  }

  function handleFailure(clientId: string, failureCodes: ErrorCode[], error: unknown): void {
    const { code, details } = toAppError(error);
    failureCodes.push(code);
    if (details.retryAfterSeconds) {
      // A rate limit shows as a failure, which explains the wait, until its window ends.
      scheduleRetry(clientId, details.retryAfterSeconds * SECOND_MS, () => retryMessage(clientId));
    } else if (canRetry(failureCodes)) {
      scheduleRetry(clientId, getRetryDelayMs(failureCodes.length), flushQueue);
      return;
    }
    queue.updateEntry(clientId, { status: 'failed', failure: { code, details } });
  }

  /** Also drops an entry that another browser tab has sent or discarded. */
  async function checkCancellation(clientId: string): Promise<boolean> {
    const isRemoved = await options.isEntryRemoved(clientId).catch(options.onStorageError);
    if (isRemoved) removeMessages([clientId]);
    return !isRunning || !attempts.has(clientId);
  }

  async function deliverEntry(entry: OutboxEntry): Promise<void> {
    const { clientId, conversationId, senderId } = entry;
    const envelope = { clientId, conversationId, senderId };
    const attempt = attempts.get(clientId) ?? { failureCodes: [] };
    attempts.set(clientId, attempt);
    if (await checkCancellation(clientId)) return;
    try {
      let { content } = entry;
      if ('file' in content) {
        const { file, ...metadata } = content;
        const setProgress = (progress?: number) => queue.setProgress(clientId, progress);
        attempt.mediaUrl ??= await uploadFile(file, envelope, setProgress).finally(setProgress);
        if (await checkCancellation(clientId)) return;
        content = { ...metadata, mediaUrl: attempt.mediaUrl };
      }
      await writeMessage({ ...envelope, ...content });
      queue.updateEntry(clientId, { status: 'sent', content });
      releaseEntry(entry);
    } catch (error) {
      if (await checkCancellation(clientId)) return;
      handleFailure(clientId, attempt.failureCodes, error);
    }
  }

  /** Starts the first unsent entry of each idle conversation. */
  async function flushQueue(): Promise<void> {
    await queue.waitUntilStored();
    const visitedIds = new Set(activeConversationIds);
    for (const entry of queue.getUnsentEntries()) {
      const { clientId, conversationId, status } = entry;
      if (visitedIds.has(conversationId)) continue;
      visitedIds.add(conversationId);
      if (!isRunning || status === 'failed' || retryTimers.has(clientId)) continue;
      activeConversationIds.add(conversationId);
      void deliverEntry(entry).then(() => {
        activeConversationIds.delete(conversationId);
        return flushQueue();
      });
    }
  }

  function retryMessage(clientId: string): void {
    resetAttempts(clientId);
    queue.updateEntry(clientId, { status: 'sending', failure: undefined });
    void flushQueue();
  }

  return {
    store: queue.store,
    retryMessage,
    removeMessages,
    /** Throws when the outbox is full. The promise resolves once the message is stored. */
    enqueueMessage: (message: OutgoingMessage): Promise<void> => {
      // A response has a derived `clientId`, which a double press repeats.
      if (queue.getEntries().some(({ clientId }) => clientId === message.clientId)) {
        return flushQueue();
      }
      if (queue.getUnsentEntries().length >= MAX_UNSENT_COUNT) {
        throw new AppError('rate_limited', `The outbox holds ${MAX_UNSENT_COUNT} entries.`, {
          reason: 'chat.outboxFull',
        });
      }
      const entry: OutboxEntry = { ...message, status: 'sending', queuedAt: Date.now() };
      queue.setEntries([...queue.getEntries(), entry]);
      return flushQueue();
    },
    /** A new connection also retries the messages that had run out of attempts. */
    startDelivery: async (): Promise<void> => {
      isRunning = true;
      await flushQueue();
      for (const { clientId, failure } of queue.getEntries()) {
        if (failure && canRetry([failure.code])) retryMessage(clientId);
      }
    },
    stopDelivery: (): void => {
      isRunning = false;
      retryTimers.forEach((timer) => clearTimeout(timer));
      retryTimers.clear();
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
