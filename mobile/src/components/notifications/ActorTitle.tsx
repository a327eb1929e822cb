import type { InboxNotification } from '@cortile/domain';
import { useProfile } from '../../hooks/profile/useProfile';
import {
  formatNotificationTitle,
  getActorName,
} from '../../utils/notifications/notificationContent';

type Props = Readonly<{ notification: InboxNotification; actorId: string }>;

/** The sentence of an entry that a user caused, with that user's current name. */
export function ActorTitle({ notification, actorId }: Props) {
  return formatNotificationTitle(notification, getActorName(useProfile(actorId)));
}
