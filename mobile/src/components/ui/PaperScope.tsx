import type { ReactNode } from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { enGB, it, registerTranslation } from 'react-native-paper-dates';
import { FONTS, PALETTES, useTheme, type ColorScheme } from '../../styles/theme';
import type { IconName } from '../../types/ui';

registerTranslation('en', enGB);
registerTranslation('it', it);

const ICON_BY_PAPER_NAME: Partial<Record<string, IconName>> = {
  calendar: 'calendar-outline',
  'chevron-down': 'chevron-down',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
  'clock-outline': 'time-outline',
  close: 'close',
  'keyboard-outline': 'keypad-outline',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

// Without this, Paper loads a second icon font of 1.3 MB.
const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Ionicons
      aria-hidden
      name={ICON_BY_PAPER_NAME[name] ?? 'create-outline'}
      size={size}
      color={color}
    />
  ),
};

function buildPaperTheme(colorScheme: ColorScheme) {
  const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = PALETTES[colorScheme].default;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      onPrimary: colors.surface,
      primaryContainer: colors.primary,
      onPrimaryContainer: colors.onPrimary,
      surface: colors.surface,
      surfaceVariant: colors.surfaceMuted,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      elevation: { ...baseTheme.colors.elevation, level3: colors.surface },
    },
  };
}

/** Themes Paper's modal pickers. It takes no space in the layout. */
export function PaperScope({ children }: Readonly<{ children: ReactNode }>) {
  const { colorScheme } = useTheme();
  return (
    <View style={{ position: 'absolute' }}>
      <PaperProvider theme={buildPaperTheme(colorScheme)} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </View>
  );
}
