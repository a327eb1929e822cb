import { getMeetingDateRange, MEETING_KINDS, MEETING_PLACE_LENGTH } from '@cortile/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMeetingScope } from '../../hooks/chat/useMeetingActions';
import type { MeetingFormState } from '../../hooks/chat/useMeetingForm';
import { formatMeetingTime } from '../../utils/chat/meetingText';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FormChipField, FormDateField, FormTextField } from '../ui/FormFields';
import { Sheet } from '../ui/Sheet';

export function MeetingSheet({ meetingForm }: Readonly<{ meetingForm: MeetingFormState }>) {
  const { t } = useTranslation();
  const { form, closeSheet, submitForm } = meetingForm;
  const { conversation, now } = useMeetingScope();
  const { meeting } = conversation;
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <Sheet title={t('chat.meeting.arrange')} onClose={closeSheet}>
      <FormChipField
        form={form}
        name="kind"
        label={t('chat.meeting.kind')}
        options={MEETING_KINDS.map((value) => ({ value, label: t(`chat.meeting.kinds.${value}`) }))}
      />
      <FormDateField
        form={form}
        name="date"
        label={t('chat.meeting.date')}
        range={getMeetingDateRange(now)}
      />
      <FormTextField
        form={form}
        name="time"
        label={t('chat.meeting.time')}
        hint={t('chat.meeting.timeHint')}
        placeholder={t('chat.meeting.timePlaceholder')}
        inputMode="decimal"
      />
      <FormTextField
        form={form}
        name="place"
        label={t(kind === 'videoTour' ? 'chat.meeting.videoPlace' : 'chat.meeting.place')}
        placeholder={t(`chat.meeting.placeholders.${kind}`)}
        lengthLimit={MEETING_PLACE_LENGTH.max}
      />
      {meeting && meeting.startsAt > now && (
        <AppText variant="detail" color="textMuted">
          {t('chat.meeting.replaces', { time: formatMeetingTime(meeting.startsAt) })}
        </AppText>
      )}
      <Button label={t('chat.meeting.send')} onPress={submitForm} />
    </Sheet>
  );
}
