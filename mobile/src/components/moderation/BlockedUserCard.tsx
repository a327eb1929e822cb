import { useBlock } from '../../hooks/moderation/useSafetyActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { UserSummary } from '../profile/UserSummary';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';

export function BlockedUserCard({ userId }: Readonly<{ userId: string }>) {
  const { label, onPress } = useBlock(userId).action;
  const isOnline = useIsOnline();
  return (
    <Card>
      <Row role="article" gap={4} padding={12}>
        <Column grow>
          <UserSummary userId={userId} />
        </Column>
        <Button variant="text" label={label} disabled={!isOnline} onPress={onPress} />
      </Row>
    </Card>
  );
}
