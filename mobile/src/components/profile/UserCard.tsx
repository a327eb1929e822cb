import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { UserSummary } from './UserSummary';

export function UserCard({ userId }: Readonly<{ userId: string }>) {
  return (
    <Card>
      <Column padding={12}>
        <UserSummary userId={userId} />
      </Column>
    </Card>
  );
}
