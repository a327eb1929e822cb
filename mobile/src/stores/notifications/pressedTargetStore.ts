import { create } from 'zustand';
import type { NotificationTarget } from '../../types/notifications';

/** Holds a press until the signed-in screens can open it: on a cold start it precedes them. */
export const usePressedTargetStore = create<{ target: NotificationTarget | null }>(() => ({
  target: null,
}));

export function setPressedTarget(target: NotificationTarget | null): void {
  usePressedTargetStore.setState({ target });
}
