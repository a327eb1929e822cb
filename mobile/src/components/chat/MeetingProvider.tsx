import { MINUTE_MS, type Conversation } from '@cortile/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { MeetingContext } from '../../hooks/chat/useMeetingActions';
import { useMeetingForm } from '../../hooks/chat/useMeetingForm';
import { MeetingSheet } from './MeetingSheet';

type Props = Readonly<{ conversation: Conversation; isReadOnly: boolean; children: ReactNode }>;

/** Holds a thread's proposal sheet, which the header, the suggestions and each proposal can open. */
export function MeetingProvider({ conversation, isReadOnly, children }: Props) {
  const meetingForm = useMeetingForm(conversation);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <MeetingContext value={{ conversation, isReadOnly, now, openSheet: meetingForm.openSheet }}>
      {children}
      {meetingForm.isOpen && !isReadOnly && <MeetingSheet meetingForm={meetingForm} />}
    </MeetingContext>
  );
}
