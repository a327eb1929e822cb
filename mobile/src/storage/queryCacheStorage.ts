import { getAccountStorage } from './accountStorage';

// Apart from the persister, whose libraries must not load before Welcome.
export const QUERY_CACHE_KEY = 'queries/v1';

export function removeStoredQueries(userId: string): Promise<void> {
  return getAccountStorage(userId).removeItem(QUERY_CACHE_KEY);
}
