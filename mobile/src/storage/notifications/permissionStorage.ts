import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'notificationPermissionRequested';

/** True on the first call on this device. Android reports "never asked" and "refused" alike. */
export async function claimPermissionPrompt(): Promise<boolean> {
  if (await AsyncStorage.getItem(STORAGE_KEY)) return false;
  await AsyncStorage.setItem(STORAGE_KEY, 'true');
  return true;
}
