import type { MeetingStatus, ResponseContent } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useStyles } from '../../styles/chat/Meeting.styles';
import { formatMeetingSummary } from '../../utils/chat/meetingText';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';

type Props = Readonly<{ response: ResponseContent; status?: MeetingStatus }>;

export function ProposalResponse({ response, status = response.decision }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { decision } = response;
  return (
    <>
      <Row gap={6}>
        <Icon name={decision === 'accepted' ? 'checkmark-circle' : 'close-circle'} size={18} />
        <AppText variant="bodyBold">{t(`chat.meeting.decisions.${decision}`)}</AppText>
      </Row>
      <AppText variant="detail" style={status !== 'accepted' && styles.obsolete}>
        {formatMeetingSummary(response)}
      </AppText>
      {status !== decision && (
        <AppText variant="captionBold">{t(`chat.meeting.statuses.${status}`)}</AppText>
      )}
    </>
  );
}
