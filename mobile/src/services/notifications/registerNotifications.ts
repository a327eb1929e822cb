import { useSessionStore } from '../../stores/sessionStore';
import { cancelAllNotifications, registerPressHandlers } from './localNotifications';

export function registerNotifications(): void {
  registerPressHandlers();
  useSessionStore.subscribe((session, previous) => {
    if (previous.userId && session.userId !== previous.userId) void cancelAllNotifications();
  });
}
