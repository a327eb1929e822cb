import { AppText } from '@cortile/mobile/src/components/ui/AppText';
import { Chip } from '@cortile/mobile/src/components/ui/Chip';
import { Column, Row } from '@cortile/mobile/src/components/ui/Flex';
import { signInWithToken } from '@cortile/mobile/src/services/auth/authService';
import { showErrorToast } from '@cortile/mobile/src/utils/toast';
import { getOrigin } from '../ports';
import { TEST_LOGINS } from '../testLogins';
import { ports } from './ports';

async function signInAs(userId: string): Promise<void> {
  const url = `${getOrigin(ports.devServer)}/test-logins/${userId}`;
  const response = await fetch(url, { method: 'POST' });
  await signInWithToken(((await response.json()) as { token: string }).token);
}

export function TestLoginPanel() {
  return (
    <Column gap={8}>
      <AppText variant="label" color="textMuted">
        Test logins
      </AppText>
      <Row gap={8} wrap>
        {TEST_LOGINS.map(({ label, account }) => (
          <Chip
            key={account.id}
            label={label}
            onPress={() => void signInAs(account.id).catch(showErrorToast)}
          />
        ))}
      </Row>
    </Column>
  );
}
