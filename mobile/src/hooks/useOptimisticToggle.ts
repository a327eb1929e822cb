import { usePendingTogglesStore, type ToggleState } from '../stores/pendingTogglesStore';
import { showErrorToast } from '../utils/toast';

/** Writes to the server, then to the cache that `savedState` comes from. */
type SaveState = (isOn: boolean) => Promise<void>;

type ToggleOptions<State> = {
  /** Controls with the same key share one state. */
  key: string;
  savedState: State;
  invertState: (state: State) => State;
  saveState: SaveState;
};

/** Writes one at a time until the server has the last tap, so taps cannot commit out of order. */
async function flushPendingToggle(key: string, saveState: SaveState) {
  let savedIsOn: boolean | undefined;
  try {
    for (;;) {
      const pending = usePendingTogglesStore.getState()[key];
      if (!pending || pending.isOn === savedIsOn) return;
      await saveState(pending.isOn);
      savedIsOn = pending.isOn;
    }
  } finally {
    usePendingTogglesStore.setState({ [key]: undefined });
  }
}

/** A tap shows at once, and a refused write rolls it back. */
export function useOptimisticToggle<State extends ToggleState>(options: ToggleOptions<State>) {
  const { key, savedState, invertState, saveState } = options;
  const pendingState = usePendingTogglesStore((states) => states[key] as State | undefined);

  function toggleState() {
    const inFlightState = usePendingTogglesStore.getState()[key] as State | undefined;
    usePendingTogglesStore.setState({ [key]: invertState(inFlightState ?? savedState) });
    if (!inFlightState) flushPendingToggle(key, saveState).catch(showErrorToast);
  }

  return [pendingState ?? savedState, toggleState] as const;
}
