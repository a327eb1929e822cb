import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSessionStore } from '../stores/sessionStore';

const KEY_PREFIX = 'account/';

/** AsyncStorage under one account's prefix. A write that arrives after sign-out is dropped. */
export function getAccountStorage(userId: string) {
  const toKey = (name: string) => `${KEY_PREFIX}${userId}/${name}`;
  return {
    getItem: (name: string) => AsyncStorage.getItem(toKey(name)),
    removeItem: (name: string) => AsyncStorage.removeItem(toKey(name)),
    setItem: async (name: string, value: string) => {
      if (useSessionStore.getState().userId === userId)
        await AsyncStorage.setItem(toKey(name), value);
    },
  };
}

export async function clearAccountStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
