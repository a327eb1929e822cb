import AsyncStorage from '@react-native-async-storage/async-storage';
import type { OutboxEntry } from '../../types/chat';
import { getAccountStorage } from '../accountStorage';

const KEY_PREFIX = 'outbox/v1/';
const KEY_PATTERN = new RegExp(`${KEY_PREFIX}.+`);

type StoredEntry = { sequence: number; entry: OutboxEntry };

/** The account's unsent entries, in sending order. */
export async function loadOutboxEntries(userId: string): Promise<StoredEntry[]> {
  const names = (await AsyncStorage.getAllKeys()).flatMap((key) => KEY_PATTERN.exec(key) ?? []);
  const values = await Promise.all(names.map(getAccountStorage(userId).getItem));
  return values
    .flatMap((json) => (json ? (JSON.parse(json) as StoredEntry) : []))
    .sort((first, second) => first.sequence - second.sequence);
}

/**
 * Browser tabs share the storage, so each entry has its own key, and a save touches only the entries
 * that this instance has added, changed or removed. Saves must not overlap.
 */
export function createOutboxStorage(userId: string) {
  const storage = getAccountStorage(userId);
  const storedById = new Map<string, StoredEntry>();

  // The time orders the entries of different tabs; the maximum covers a clock that is set back.
  const getNextSequence = () =>
    Math.max(Date.now(), ...[...storedById.values()].map(({ sequence }) => sequence + 1));

  async function isEntryRemoved(clientId: string): Promise<boolean> {
    const known = storedById.get(clientId);
    if (!known) return false;
    const json = await storage.getItem(KEY_PREFIX + clientId);
    // A response has a derived `clientId`, so another response can replace a discarded one.
    return !json || (JSON.parse(json) as StoredEntry).sequence !== known.sequence;
  }

  async function saveEntry(entry: OutboxEntry): Promise<void> {
    const previous = storedById.get(entry.clientId);
    const stored = { sequence: previous?.sequence ?? getNextSequence(), entry };
    const json = JSON.stringify(stored);
    if (json === JSON.stringify(previous) || (await isEntryRemoved(entry.clientId))) return;
    await storage.setItem(KEY_PREFIX + entry.clientId, json);
    storedById.set(entry.clientId, stored);
  }

  return {
    isEntryRemoved,
    loadEntries: async (): Promise<OutboxEntry[]> => {
      const storedEntries = await loadOutboxEntries(userId);
      for (const stored of storedEntries) storedById.set(stored.entry.clientId, stored);
      return storedEntries.map(({ entry }) => entry);
    },
    saveEntries: async (entries: OutboxEntry[]): Promise<void> => {
      const currentIds = new Set(entries.map(({ clientId }) => clientId));
      for (const clientId of [...storedById.keys()].filter((id) => !currentIds.has(id))) {
        if (!(await isEntryRemoved(clientId))) await storage.removeItem(KEY_PREFIX + clientId);
        storedById.delete(clientId);
      }
      for (const entry of entries) await saveEntry(entry);
    },
  };
}
