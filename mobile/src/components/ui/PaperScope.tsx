import type { ReactNode } from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';
import { configureFonts, MD3DarkTheme, PaperProvider } from 'react-native-paper';
import { enGB, it, registerTranslation } from 'react-native-paper-dates';
import { TYPOGRAPHY, useTheme, type Colors } from '../../styles/theme';
import type { IconName } from '../../types/ui';

registerTranslation('en', enGB);
registerTranslation('it', it);

const ICON_BY_PAPER_NAME: Partial<Record<string, IconName>> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-up': 'chevron-up',
};

// Without this, Paper loads a second icon font of 1.3 MB.
const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Ionicons
      aria-hidden
      name={ICON_BY_PAPER_NAME[name] ?? 'chevron-down'}
      size={size}
      color={color}
    />
  ),
};

// The variants of the calendar's days, years and month title. The font family sets the weight.
const PAPER_FONTS = configureFonts({
  config: {
    bodySmall: TYPOGRAPHY.body,
    bodyLarge: TYPOGRAPHY.body,
    titleSmall: { ...TYPOGRAPHY.cardTitle, fontWeight: '400' },
  },
});

function buildPaperTheme(colors: Colors) {
  return {
    ...MD3DarkTheme,
    fonts: PAPER_FONTS,
    colors: {
      ...MD3DarkTheme.colors,
      primary: colors.action,
      onPrimary: colors.onAction,
      onSurface: colors.text,
      onSurfaceVariant: colors.text,
      elevation: { ...MD3DarkTheme.colors.elevation, level3: colors.background },
    },
  };
}

/** Themes Paper's calendar for a sheet, which is a dark surface in both colour schemes. */
export function PaperScope({ children }: Readonly<{ children: ReactNode }>) {
  const { colors } = useTheme();
  return (
    <PaperProvider theme={buildPaperTheme(colors)} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
