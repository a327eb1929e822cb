import { createAccountStore } from './sessionStore';

type ConfirmationRequest = {
  title: string;
  message: string;
  /** Without it the dialog only informs, and has a single Close button. */
  confirmLabel?: string;
};

type OpenConfirmation = ConfirmationRequest & { resolve: (isConfirmed: boolean) => void };

export const useConfirmationStore = createAccountStore<{ current: OpenConfirmation | null }>(
  () => ({
    current: null,
  }),
);

/** Close any sheet first: iOS cannot present the dialog from underneath another modal. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  settleConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ current: { ...request, resolve } });
  });
}

export function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().current?.resolve(isConfirmed);
  useConfirmationStore.setState({ current: null });
}
