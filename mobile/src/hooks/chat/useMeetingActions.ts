import { buildCalendarFile, buildResponse, getOtherMemberId } from '@cortile/domain';
import type { Conversation, Meeting, MeetingDecision } from '@cortile/domain';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { shareTextFile } from '../../services/media/shareTextFile';
import { requestConfirmation } from '../../stores/confirmationStore';
import type { MenuAction } from '../../types/ui';
import { buildCalendarEvent } from '../../utils/chat/meetingText';
import { showErrorToast } from '../../utils/toast';
import { useUserId } from '../auth/useUserId';
import { useProfile } from '../profile/useProfile';
import type { MeetingFormState } from './useMeetingForm';
import { useSendMessage } from './useSendMessage';

type MeetingScope = Pick<MeetingFormState, 'openSheet'> & {
  conversation: Conversation;
  isReadOnly: boolean;
  /** The device's time, to the minute. */
  now: number;
};

export const MeetingContext = createContext<MeetingScope | null>(null);

export function useMeetingScope(): MeetingScope {
  const scope = use(MeetingContext);
  if (!scope) throw new Error('useMeetingScope was called outside MeetingProvider.');
  return scope;
}

export function useArrangeAction(): MenuAction {
  const { t } = useTranslation();
  const { conversation, openSheet } = useMeetingScope();
  return {
    icon: 'calendar-outline',
    label: t('chat.meeting.arrange'),
    onPress: () => openSheet(conversation.meeting),
  };
}

export function useMeetingActions(meeting: Meeting) {
  const { t } = useTranslation();
  const { conversation, openSheet } = useMeetingScope();
  const otherMember = useProfile(getOtherMemberId(conversation, useUserId()));
  const sendMessage = useSendMessage(conversation.id);
  const sendResponse = (decision: MeetingDecision) => sendMessage(buildResponse(meeting, decision));

  function exportEvent() {
    const event = buildCalendarEvent(conversation, meeting, otherMember);
    const text = buildCalendarFile(event, Date.now());
    return shareTextFile('cortile-meeting.ics', 'text/calendar', text).catch(showErrorToast);
  }

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: t('chat.meeting.cancelTitle'),
      message: t('chat.meeting.cancelMessage'),
      confirmLabel: t('chat.meeting.cancel'),
    });
    if (isConfirmed) sendResponse('cancelled');
  }

  return {
    accept: { label: t('chat.meeting.accept'), onPress: () => sendResponse('accepted') },
    decline: { label: t('chat.meeting.decline'), onPress: () => sendResponse('declined') },
    reschedule: {
      icon: 'time-outline',
      label: t('chat.meeting.reschedule'),
      onPress: () => openSheet(meeting),
    },
    addToCalendar: {
      icon: 'calendar-outline',
      label: t('chat.meeting.addToCalendar'),
      onPress: exportEvent,
    },
    cancel: {
      icon: 'close-circle-outline',
      label: t('chat.meeting.cancel'),
      onPress: confirmCancellation,
    },
  } as const;
}
