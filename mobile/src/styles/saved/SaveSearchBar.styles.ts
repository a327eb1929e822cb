import { createStyles } from '../createStyles';
import { RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingLeft: 12,
    paddingVertical: 2,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
