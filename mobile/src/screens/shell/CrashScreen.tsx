import type { ErrorBoundaryProps } from 'expo-router';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { ThemeProvider } from '../../components/ui/ThemeProvider';
import { useCrashRecovery } from '../../hooks/useCrashRecovery';
import { useColorSchemePreference } from '../../hooks/usePreferences';

/** Replaces the root layout, so it provides its own theme. */
export function CrashScreen({ error, retry }: Readonly<ErrorBoundaryProps>) {
  const handleRetry = useCrashRecovery(retry);
  return (
    <ThemeProvider colorScheme={useColorSchemePreference()}>
      <Screen>
        <ErrorState error={error} onRetry={handleRetry} />
      </Screen>
    </ThemeProvider>
  );
}
