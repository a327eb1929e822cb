import { createContext, use } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

const LIGHT_COLORS = {
  brand: '#912338',
  primary: '#912338',
  primaryContainer: '#67212F',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#F7D6DC',
  action: '#912338',
  onAction: '#FFFFFF',
  accentText: '#912338',
  background: '#FBF7F6',
  surface: '#FFFFFF',
  surfaceMuted: '#F3E9EA',
  border: '#E7DADC',
  outline: '#A8898F',
  fieldBorder: '#A8898F',
  switchTrack: '#E7DADC',
  text: '#24151A',
  textMuted: '#6B5B5F',
  placeholder: '#746468',
  verifiedBadge: '#1668D6',
  warningContainer: '#FFF1D6',
  onWarningContainer: '#6B4100',
  successContainer: '#E0F2E7',
  onSuccessContainer: '#17643A',
  highlight: '#F59E0B',
  onHighlight: '#24151A',
  error: '#B3261E',
  overlay: '#24151ACC',
  scrim: '#00000088',
  shadow: '#00000040',
  viewerBackground: '#000000',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  primary: '#7A1D2F',
  primaryContainer: '#4A101C',
  action: '#7A1D2F',
  accentText: '#F2A3B1',
  background: '#170F11',
  surface: '#24181B',
  surfaceMuted: '#312226',
  border: '#3A2A2E',
  outline: '#85696F',
  fieldBorder: '#85696F',
  switchTrack: '#3A2A2E',
  text: '#F5ECEE',
  textMuted: '#B9A7AB',
  placeholder: '#A39094',
  verifiedBadge: '#6FB0FF',
  warningContainer: '#3A2A0C',
  onWarningContainer: '#FFD98F',
  successContainer: '#12301F',
  onSuccessContainer: '#8FDDB0',
  error: '#FF9A90',
  scrim: '#000000AA',
};

/** Remaps the semantic colours for a burgundy surface, so each primitive works on one unchanged. */
function toPrimaryTone(colors: Colors): Colors {
  return {
    ...colors,
    action: colors.onPrimary,
    onAction: colors.primary,
    accentText: colors.onPrimary,
    background: colors.primary,
    surface: colors.primaryContainer,
    surfaceMuted: colors.primaryContainer,
    border: '#FFFFFF26',
    outline: '#FFFFFF80',
    fieldBorder: '#FFFFFF26',
    switchTrack: '#00000055',
    text: colors.onPrimary,
    textMuted: colors.onPrimaryMuted,
    placeholder: '#D9AEB6',
    verifiedBadge: '#9CCBFF',
    error: '#FFD98F',
  };
}

export const PALETTES = {
  light: { default: LIGHT_COLORS, primary: toPrimaryTone(LIGHT_COLORS) },
  dark: { default: DARK_COLORS, primary: toPrimaryTone(DARK_COLORS) },
};

export type ColorScheme = keyof typeof PALETTES;
export type Tone = 'default' | 'primary';
export type Theme = { colorScheme: ColorScheme; colors: Colors; insets: EdgeInsets };

export const FONTS = { regular: 'Gabarito-Regular', bold: 'Gabarito-Bold' };

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 40, lineHeight: 46 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 17 },
  tab: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  tabBold: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
};

export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const RADII = { field: 14, card: 18, sheet: 20, pill: 999 };
export const GRID_BREAKPOINT = 768;
export const GRID_MAX_WIDTH = 1120;

export const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
export const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;

export const ThemesContext = createContext<Record<Tone, Theme> | null>(null);
export const ToneContext = createContext<Tone>('default');

export function useTheme(): Theme {
  const themes = use(ThemesContext);
  if (!themes) throw new Error('useTheme was called outside ThemeProvider.');
  return themes[use(ToneContext)];
}
