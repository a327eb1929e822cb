import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ThemeProvider } from '../../components/ui/ThemeProvider';
import { ToastHost } from '../../components/ui/ToastHost';
import { useAppStartup } from '../../hooks/useAppStartup';
import { useColorSchemePreference } from '../../hooks/usePreferences';
import { STACK_PROPS } from './navigatorProps';

export function RootLayout() {
  const isReady = useAppStartup();
  const colorScheme = useColorSchemePreference();
  if (!isReady) return null;
  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style="light" />
      <Stack {...STACK_PROPS} />
      <ToastHost />
    </ThemeProvider>
  );
}
