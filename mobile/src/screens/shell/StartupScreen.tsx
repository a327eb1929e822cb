import { ErrorState } from '../../components/ui/ErrorState';
import { Column } from '../../components/ui/Flex';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { ToneScope } from '../../components/ui/ThemeProvider';

type Props = Readonly<{ error?: unknown; onRetry?: () => unknown }>;

/** Continues the splash screen until the account is known. */
export function StartupScreen({ error, onRetry }: Props) {
  return (
    <ToneScope tone="primary">
      <Screen>
        <Column grow align="center" justify="center">
          {error && onRetry ? <ErrorState error={error} onRetry={onRetry} /> : <Logo size={112} />}
        </Column>
      </Screen>
    </ToneScope>
  );
}
