import { createStyles } from '../createStyles';
import { COLUMN, GUTTER } from '../theme';

export const useStyles = createStyles(({ colors, insets }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: {
    ...COLUMN,
    flexGrow: 1,
    gap: 16,
    padding: GUTTER,
    paddingBottom: GUTTER + insets.bottom,
  },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
    paddingBottom: insets.bottom,
  },
  footerContent: { ...COLUMN, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
}));
