import { createStyles } from '../createStyles';
import { COLUMN, FILL, GUTTER, RADII } from '../theme';

export const useStyles = createStyles(({ colors, insets }) => ({
  sheet: { maxWidth: COLUMN.maxWidth, marginHorizontal: 'auto' },
  backdrop: { ...FILL, backgroundColor: colors.scrim },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.primary,
  },
  handle: {
    alignSelf: 'center',
    width: 120,
    height: 4,
    marginVertical: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: GUTTER + insets.bottom },
  contentAboveFooter: { paddingBottom: 0 },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.primaryContainer,
    paddingTop: 12,
    paddingHorizontal: GUTTER,
    paddingBottom: GUTTER + insets.bottom,
    backgroundColor: colors.primary,
    // At a fractional sheet height, a pixel row of the content would show below the footer.
    boxShadow: `0 1px 0 ${colors.primary}`,
  },
}));
