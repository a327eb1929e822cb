import { createConversation } from '../../../../dev/seed/builders/conversation';
import { writeMessage } from '../../../src/services/chat/messageService';
import { createOutbox } from '../../../src/services/chat/outbox';
import { setUpServices } from '../support/servicesHarness';

export function buildText(conversationId, clientId) {
  return {
    conversationId,
    clientId,
    senderId: 'sender',
    content: { type: 'text', text: clientId },
  };
}

export function buildPhoto(conversationId, clientId) {
  const content = { type: 'photo', aspectRatio: 1, file: { id: clientId, extension: 'jpg' } };
  return { ...buildText(conversationId, clientId), content };
}

export async function uploadFile({ id }, { senderId, conversationId }) {
  return `memory://conversations/${senderId}/${conversationId}/${id}.jpg`;
}

export function listStatuses(outbox) {
  return outbox.store.getState().entries.map(({ status }) => status);
}

/** Resolves once `predicate` holds for the statuses of the outbox's entries. */
export function waitUntil(outbox, predicate) {
  return new Promise((resolve) => {
    const checkStatuses = () => {
      if (!predicate(listStatuses(outbox))) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = outbox.store.subscribe(checkStatuses);
    checkStatuses();
  });
}

/** The real outbox and message service, signed in as `sender`, with storage in memory. */
export function setUpOutbox() {
  const backend = setUpServices();
  const outboxes = [];
  let storedJson;

  beforeEach(async () => {
    storedJson = '[]';
    await backend.createUser('sender');
    backend.signInAs('sender');
  });
  afterEach(() => outboxes.splice(0).forEach((outbox) => outbox.kill()));

  /** Starts the app's process anew. After `kill`, the outbox can no longer store anything. */
  async function launchOutbox(overrides = {}) {
    let isAlive = true;
    const outbox = createOutbox({
      loadEntries: async () => JSON.parse(storedJson),
      saveEntries: async (entries) => {
        if (isAlive) storedJson = JSON.stringify(entries);
      },
      isEntryRemoved: async () => false,
      onStorageError: (error) => {
        throw error;
      },
      deleteFile: async () => {},
      getRetryDelayMs: () => 1,
      uploadFile,
      writeMessage,
      ...overrides,
    });
    const kill = () => {
      isAlive = false;
      outbox.stopDelivery();
    };
    outboxes.push({ kill });
    await outbox.startDelivery();
    return { ...outbox, kill };
  }

  return {
    ...backend,
    launchOutbox,
    getStoredEntries: () => JSON.parse(storedJson),
    async createThread(recipientId) {
      await backend.createUser(recipientId);
      return createConversation(backend.db, 'sender', { contextType: 'none', recipientId });
    },
    async fetchMessageIds(conversationId) {
      const messages = backend.db.collection(`conversations/${conversationId}/messages`);
      return (await messages.orderBy('createdAt').get()).docs.map(({ id }) => id);
    },
  };
}
