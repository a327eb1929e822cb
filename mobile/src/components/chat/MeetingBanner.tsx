import { HOUR_MS, type Meeting } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useMeetingActions, useMeetingScope } from '../../hooks/chat/useMeetingActions';
import { useStyles } from '../../styles/chat/Meeting.styles';
import { formatMeetingSummary } from '../../utils/chat/meetingText';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { MenuButton } from '../ui/MenuButton';

/** A member who is late still needs the address. */
const GRACE_PERIOD_MS = HOUR_MS;

/** The agreed meeting, which stays above the messages however far back its proposal is. */
export function MeetingBanner({ meeting }: Readonly<{ meeting: Meeting }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isReadOnly, now } = useMeetingScope();
  const { addToCalendar, reschedule, cancel } = useMeetingActions(meeting);
  if (isReadOnly || now > meeting.startsAt + GRACE_PERIOD_MS) return null;
  return (
    <Row role="note" aria-label={t('chat.meeting.agreed')} gap={8} style={styles.banner}>
      <Icon name="calendar" color="onSuccessContainer" />
      <Column grow>
        <AppText variant="label" color="onSuccessContainer">
          {formatMeetingSummary(meeting)}
        </AppText>
        <AppText variant="detail" color="onSuccessContainer" numberOfLines={2}>
          {meeting.place}
        </AppText>
      </Column>
      <MenuButton
        variant="plain"
        label={t('chat.meeting.options')}
        actions={[addToCalendar, reschedule, cancel]}
      />
    </Row>
  );
}
