import { getOtherMemberId, hasBlockWith, isNotificationEnabled } from '@cortile/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { observeUpcomingMeetings } from '../../services/chat/conversationService';
import { replaceScheduledNotifications } from '../../services/notifications/localNotifications';
import { buildReminder } from '../../utils/chat/meetingText';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useCurrentUser } from '../profile/useCurrentUser';
import { useLiveQuery } from '../useLiveQuery';

/** Keeps one reminder on this device for each agreed meeting, whichever screen is open. */
export function useMeetingReminders(): void {
  const { language } = useTranslation().i18n;
  const user = useCurrentUser();
  const { isGranted } = useNotificationPermission();
  const { data: conversations } = useLiveQuery(
    ['upcomingMeetings'],
    observeUpcomingMeetings(user.id),
  );
  useEffect(() => {
    if (!conversations || isGranted === undefined) return;
    const isEnabled = isGranted && isNotificationEnabled(user, 'messages');
    const reminders = conversations.flatMap((conversation) => {
      const { meeting } = conversation;
      const isBlocked = hasBlockWith(user, getOtherMemberId(conversation, user.id));
      return isEnabled && meeting && !isBlocked
        ? buildReminder(conversation, meeting, user.id)
        : [];
    });
    replaceScheduledNotifications(reminders).catch(console.warn);
  }, [conversations, isGranted, language, user]);
}
