import type { Locale } from '@cortile/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Preferences = { language: Locale | 'system'; appearance: 'system' | 'light' | 'dark' };

/** Settings of the device, which outlast sign-out. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: 'system', appearance: 'system' }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
