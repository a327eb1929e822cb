import { getAccountStorage } from './accountStorage';

const KEY_PREFIX = 'drafts/v1/';

export async function loadDraft<Draft>(userId: string, name: string): Promise<Draft | null> {
  const json = await getAccountStorage(userId).getItem(KEY_PREFIX + name);
  return json ? (JSON.parse(json) as Draft) : null;
}

export function saveDraft(userId: string, name: string, draft: unknown): Promise<void> {
  return getAccountStorage(userId).setItem(KEY_PREFIX + name, JSON.stringify(draft));
}

export function deleteDraft(userId: string, name: string): Promise<void> {
  return getAccountStorage(userId).removeItem(KEY_PREFIX + name);
}
