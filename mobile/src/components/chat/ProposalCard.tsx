import type { Meeting, MeetingKind, MeetingStatus } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useMeetingScope } from '../../hooks/chat/useMeetingActions';
import { useStyles } from '../../styles/chat/Meeting.styles';
import type { IconName } from '../../types/ui';
import { formatMeetingTime } from '../../utils/chat/meetingText';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { ProposalButtons } from './ProposalButtons';

const ICON_BY_KIND: Record<MeetingKind, IconName> = {
  viewing: 'home-outline',
  videoTour: 'videocam-outline',
  handover: 'cube-outline',
};

type Props = Readonly<{ meeting: Meeting; status?: MeetingStatus; isOwn: boolean }>;

export function ProposalCard({ meeting, status = 'pending', isOwn }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isReadOnly, now } = useMeetingScope();
  const { kind, startsAt, place } = meeting;
  const isOpen = status === 'pending' || status === 'accepted';
  const isActionable = isOpen && startsAt > now && !isReadOnly;
  const displayedStatus = status === 'pending' && !isActionable ? 'expired' : status;
  return (
    <Column gap={6} style={styles.proposal}>
      <Row gap={6} wrap justify="space-between">
        <Row gap={6}>
          <Icon name={ICON_BY_KIND[kind]} size={18} color="accentText" />
          <AppText variant="label" color="accentText">
            {t(`chat.meeting.kinds.${kind}`)}
          </AppText>
        </Row>
        <Tag
          label={t(`chat.meeting.statuses.${displayedStatus}`)}
          variant={status === 'accepted' ? 'success' : isActionable ? 'warning' : 'neutral'}
        />
      </Row>
      <AppText variant="cardTitle" style={!isOpen && styles.obsolete}>
        {formatMeetingTime(startsAt)}
      </AppText>
      <AppText variant="detail">{place}</AppText>
      {isActionable && (
        <>
          <AppText variant="caption" color="textMuted">
            {t('chat.meeting.localTime')}
          </AppText>
          <ProposalButtons meeting={meeting} isAccepted={status === 'accepted'} isOwn={isOwn} />
        </>
      )}
    </Column>
  );
}
