import { createStyles } from '../createStyles';
import { CENTERED, COLUMN, GUTTER, RADII } from '../theme';

export const useStyles = createStyles(({ colors, insets }) => ({
  content: { flexGrow: 1, paddingBottom: insets.bottom },
  hero: {
    ...CENTERED,
    gap: 8,
    paddingHorizontal: 24,
    paddingTop: 48 + insets.top,
    paddingBottom: 36,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    backgroundColor: colors.primary,
  },
  form: { ...COLUMN, maxWidth: 440, gap: 24, paddingHorizontal: GUTTER, paddingVertical: 24 },
}));
