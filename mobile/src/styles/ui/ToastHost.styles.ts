import { createStyles } from '../createStyles';
import { GUTTER, RADII } from '../theme';

export const useStyles = createStyles(({ colors, insets }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: 480,
    marginHorizontal: GUTTER,
    marginBottom: insets.bottom,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.field,
    backgroundColor: colors.text,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
