import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StateCreator } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type SessionState = { userId: string | null };

/**
 * `userId` is persisted because Firebase Auth reports a restored user only after a network round
 * trip, and cached screens must not wait for that.
 */
export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ userId: null }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** A store that returns to its initial state whenever the account changes. */
export function createAccountStore<State>(createState: StateCreator<State>) {
  const store = create(createState);
  useSessionStore.subscribe((session, previous) => {
    if (session.userId !== previous.userId) store.setState(store.getInitialState(), true);
  });
  return store;
}
