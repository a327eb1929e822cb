import type { OutboxEntry } from '../../types/chat';
import { getAccountStorage } from '../accountStorage';

const STORAGE_KEY = 'outbox/v1';

export async function loadOutboxEntries(userId: string): Promise<OutboxEntry[]> {
  const json = await getAccountStorage(userId).getItem(STORAGE_KEY);
  return JSON.parse(json ?? '[]') as OutboxEntry[];
}

export function saveOutboxEntries(userId: string, entries: OutboxEntry[]): Promise<void> {
  return getAccountStorage(userId).setItem(STORAGE_KEY, JSON.stringify(entries));
}
