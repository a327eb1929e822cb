import { createStyles } from '../createStyles';
import { COLUMN, GRID_MAX_WIDTH, GUTTER, RADII } from '../theme';

export const useStyles = createStyles(({ colors, insets }) => ({
  bar: {
    paddingTop: insets.top,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    backgroundColor: colors.primary,
  },
  content: { ...COLUMN, gap: 12, paddingHorizontal: GUTTER, paddingVertical: 14 },
  wide: { maxWidth: GRID_MAX_WIDTH },
}));
