import { hasBlockWith, isNotificationEnabled } from '@cortile/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  cancelNotification,
  displayNotification,
  hasNotificationPermission,
} from '../../services/notifications/localNotifications';
import { fetchProfile } from '../../services/profile/profileService';
import type { UnreadAlert } from '../../types/notifications';
import { getActorName } from '../../utils/notifications/notificationContent';
import { useCurrentUser } from '../profile/useCurrentUser';

/**
 * Displays each alert that arrives and cancels each that is no longer unread. `alerts` is undefined
 * until the server answers. That first answer is the backlog, which the badges already show.
 */
export function useUnreadAlerts(alerts: UnreadAlert[] | undefined, visiblePath: string | null) {
  const user = useCurrentUser();
  const backlogEndTime = useRef<number>(null);
  // Kept after an alert leaves the listener's window, which it can re-enter as newer ones are read.
  const handledTimes = useRef(new Map<string, number>());
  const unreadTimes = useRef(new Map<string, number>());

  async function displayAlert({ id, category, body, path, ...alert }: UnreadAlert) {
    if (path === visiblePath || !isNotificationEnabled(user, category)) return;
    if (alert.actorId === user.id || hasBlockWith(user, alert.actorId ?? '')) return;
    if (!(await hasNotificationPermission())) return;
    const actor = alert.actorId
      ? await fetchProfile(alert.actorId).catch(() => undefined)
      : undefined;
    // It may have been read, replaced or signed out of while the profile loaded.
    if (unreadTimes.current.get(id) !== alert.createdAt) return;
    const title = alert.formatTitle(getActorName(actor));
    await displayNotification({ id, category, title, body, target: { userId: user.id, path } });
  }

  const handleAlerts = useEffectEvent((currentAlerts: UnreadAlert[]) => {
    const previousIds = [...unreadTimes.current.keys()];
    unreadTimes.current = new Map(currentAlerts.map(({ id, createdAt }) => [id, createdAt]));
    backlogEndTime.current ??= Math.max(0, ...unreadTimes.current.values());
    for (const id of previousIds) {
      if (!unreadTimes.current.has(id)) void cancelNotification(id);
    }
    for (const alert of currentAlerts) {
      if (alert.createdAt <= (handledTimes.current.get(alert.id) ?? backlogEndTime.current))
        continue;
      handledTimes.current.set(alert.id, alert.createdAt);
      // Chrome on Android refuses notifications from a page. The badges still show the arrival.
      displayAlert(alert).catch(console.warn);
    }
  });

  useEffect(() => alerts && handleAlerts(alerts), [alerts]);
  useEffect(() => () => unreadTimes.current.clear(), []);
}
