import { UserSummary } from '../profile/UserSummary';
import { BackButton } from '../ui/BackButton';
import { Column, Row } from '../ui/Flex';
import { HeaderBar } from '../ui/HeaderBar';

export function ThreadHeader({ otherMemberId }: Readonly<{ otherMemberId: string }>) {
  return (
    <HeaderBar>
      <Row gap={8}>
        <BackButton />
        <Column grow>
          <UserSummary userId={otherMemberId} />
        </Column>
      </Row>
    </HeaderBar>
  );
}
