import { meetingFormSchema, toCalendarDate } from '@cortile/domain';
import type { Conversation, Meeting } from '@cortile/domain';
import { useRef, useState } from 'react';
import { useSchemaForm } from '../useSchemaForm';
import { useSendMessage } from './useSendMessage';

/** The proposal sheet's state. It lives outside the sheet, so closing that keeps what was typed. */
export function useMeetingForm({ id, contextType }: Conversation) {
  const sendMessage = useSendMessage(id);
  const [isOpen, setIsOpen] = useState(false);
  const templateId = useRef<string>(null);
  const form = useSchemaForm(meetingFormSchema, {
    kind: contextType === 'item' ? 'handover' : 'viewing',
    date: null,
    time: '',
    place: '',
  });

  function applyTemplate({ proposalId, kind, startsAt, place }: Meeting): void {
    templateId.current = proposalId;
    const date = toCalendarDate(new Date(Math.max(startsAt, Date.now())));
    form.reset({ kind, date, time: '', place }, { keepDefaultValues: true });
  }

  return {
    form,
    isOpen,
    /** `template` is the proposal that the new one replaces. It fills the form once. */
    openSheet: (template?: Meeting | null) => {
      if (template && template.proposalId !== templateId.current) applyTemplate(template);
      setIsOpen(true);
    },
    closeSheet: () => setIsOpen(false),
    submitForm: form.handleSubmit((terms) => {
      // Also after a refusal, because the sheet's modal would cover the error toast.
      setIsOpen(false);
      if (sendMessage({ type: 'proposal', ...terms })) form.reset();
    }),
  };
}

export type MeetingFormState = ReturnType<typeof useMeetingForm>;
