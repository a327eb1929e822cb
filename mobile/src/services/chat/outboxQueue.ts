import { createStore } from 'zustand/vanilla';
import type { OutboxEntry } from '../../types/chat';

export type OutboxStorage = {
  loadEntries: () => Promise<OutboxEntry[]>;
  saveEntries: (entries: OutboxEntry[]) => Promise<void>;
  /** Whether another instance has removed an entry that this one had loaded or saved. */
  isEntryRemoved: (clientId: string) => Promise<boolean>;
  /** Delivery goes on from memory after a storage failure. */
  onStorageError: (error: unknown) => void;
};

/** The outbox's entries in sending order. The unsent ones are mirrored to storage. */
export function createOutboxQueue({ loadEntries, saveEntries, onStorageError }: OutboxStorage) {
  const store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  const getEntries = () => store.getState().entries;
  const getUnsentEntries = () => getEntries().filter(({ status }) => status !== 'sent');

  // One chain, so that no save precedes the load or overtakes an earlier save.
  let storageTask = loadEntries()
    .then((restored) => store.setState({ entries: [...restored, ...getEntries()] }))
    .catch(onStorageError);

  function setEntries(entries: OutboxEntry[]): void {
    store.setState({ entries });
    storageTask = storageTask
      .then(() =>
        saveEntries(getUnsentEntries().map((entry) => ({ ...entry, progress: undefined }))),
      )
      .catch(onStorageError);
  }

  function patchEntries(clientId: string, fields: Partial<OutboxEntry>): OutboxEntry[] {
    return getEntries().map((entry) =>
      entry.clientId === clientId ? { ...entry, ...fields } : entry,
    );
  }

  return {
    store,
    getEntries,
    getUnsentEntries,
    setEntries,
    updateEntry: (clientId: string, fields: Partial<OutboxEntry>) =>
      setEntries(patchEntries(clientId, fields)),
    setProgress: (clientId: string, progress: number | undefined) =>
      store.setState({ entries: patchEntries(clientId, { progress }) }),
    waitUntilStored: () => storageTask,
  };
}
