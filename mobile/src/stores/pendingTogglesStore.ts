import { createAccountStore } from './sessionStore';

export type ToggleState = { isOn: boolean };

/** By toggle key: what the control shows while its write is in flight. */
export const usePendingTogglesStore = createAccountStore<Record<string, ToggleState | undefined>>(
  () => ({}),
);
