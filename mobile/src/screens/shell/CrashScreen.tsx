import type { ErrorBoundaryProps } from 'expo-router';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { ThemeProvider } from '../../components/ui/ThemeProvider';
import { useColorSchemePreference } from '../../hooks/usePreferences';

/** Replaces the root layout, so it provides its own theme. */
export function CrashScreen({ error, retry }: Readonly<ErrorBoundaryProps>) {
  return (
    <ThemeProvider colorScheme={useColorSchemePreference()}>
      <Screen>
        <ErrorState error={error} onRetry={retry} />
      </Screen>
    </ThemeProvider>
  );
}
