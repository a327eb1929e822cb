import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  PALETTES,
  ThemesContext,
  ToneContext,
  type ColorScheme,
  type Tone,
} from '../../styles/theme';

type Props = Readonly<{ colorScheme: ColorScheme; children: ReactNode }>;

export function ThemeProvider({ colorScheme, children }: Props) {
  const insets = useSafeAreaInsets();
  const { themes, navigationTheme } = useMemo(() => {
    const palette = PALETTES[colorScheme];
    return {
      themes: {
        default: { colorScheme, insets, colors: palette.default },
        primary: { colorScheme, insets, colors: palette.primary },
      },
      navigationTheme: {
        ...DefaultTheme,
        dark: colorScheme === 'dark',
        colors: { ...DefaultTheme.colors, background: palette.default.background },
      },
    };
  }, [colorScheme, insets]);
  return (
    <ThemesContext value={themes}>
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ThemesContext>
  );
}

/** `primary` recolours its children for a burgundy surface. */
export function ToneScope({ tone, children }: Readonly<{ tone: Tone; children: ReactNode }>) {
  return <ToneContext value={tone}>{children}</ToneContext>;
}
