import type { Meeting } from '@cortile/domain';
import { useMeetingActions } from '../../hooks/chat/useMeetingActions';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';

type Props = Readonly<{ meeting: Meeting; isAccepted: boolean; isOwn: boolean }>;

export function ProposalButtons({ meeting, isAccepted, isOwn }: Props) {
  const { accept, decline, reschedule, addToCalendar, cancel } = useMeetingActions(meeting);
  if (isAccepted || isOwn) {
    const { label, onPress } = isAccepted ? addToCalendar : cancel;
    return <Button variant="outlined" label={label} onPress={onPress} />;
  }
  return (
    <>
      <Row gap={6} wrap>
        <Button {...decline} variant="outlined" grow />
        <Button {...accept} grow />
      </Row>
      <Button variant="text" label={reschedule.label} onPress={reschedule.onPress} />
    </>
  );
}
