import { Stack } from 'expo-router';
import { useMeetingReminders } from '../../hooks/chat/useMeetingReminders';
import { useOutboxDelivery } from '../../hooks/chat/useOutboxDelivery';
import { useFlashEviction } from '../../hooks/feed/useFlashEviction';
import { useLocalNotifications } from '../../hooks/notifications/useLocalNotifications';
import { useLocaleSync } from '../../hooks/profile/useLocaleSync';
import { STACK_PROPS } from './navigatorProps';

/** The signed-in screens, with the background work that runs on all of them. */
export function HomeStack() {
  useLocaleSync();
  useOutboxDelivery();
  useLocalNotifications();
  useMeetingReminders();
  useFlashEviction();
  return <Stack {...STACK_PROPS} />;
}
