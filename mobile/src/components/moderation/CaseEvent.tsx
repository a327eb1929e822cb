import { useProfile } from '../../hooks/profile/useProfile';
import { formatDate } from '../../utils/format';
import { getDisplayName } from '../../utils/profile/displayName';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Flex';

/** `userId` is null for a deleted account. */
type Props = Readonly<{ title: string; text?: string | null; userId: string | null; time: number }>;

function ActorName({ userId }: Readonly<{ userId: string }>) {
  return getDisplayName(useProfile(userId)) ?? '…';
}

/** A report or a decision, with who made it and when. */
export function CaseEvent({ title, text, userId, time }: Props) {
  return (
    <Column role="article">
      <AppText variant="label">{title}</AppText>
      {!!text && <AppText selectable>{text}</AppText>}
      <AppText variant="caption" color="textMuted">
        {userId ? <ActorName userId={userId} /> : getDisplayName(null)}
        {` · ${formatDate(time, 'dayMonthYear')}, ${formatDate(time, 'time')}`}
      </AppText>
    </Column>
  );
}
