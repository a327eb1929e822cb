import { useServerTime } from '../../hooks/feed/useServerTime';
import { formatAge, formatTimeLeft } from '../../utils/feed/relativeTime';
import { AppText } from '../ui/AppText';

type Props = Readonly<{ createdAt: number; expiresAt?: number | null }>;

/** The time left until `expiresAt`, or else the age. It updates by itself. */
export function RelativeTime({ createdAt, expiresAt }: Props) {
  const now = useServerTime();
  return (
    <AppText variant="caption" color="textMuted" style={{ flexShrink: 0 }}>
      {expiresAt ? formatTimeLeft(expiresAt, now) : formatAge(createdAt, now)}
    </AppText>
  );
}
