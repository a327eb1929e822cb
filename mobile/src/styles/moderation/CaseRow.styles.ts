import { createStyles } from '../createStyles';
import { RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  thumbnail: {
    width: 72,
    height: 72,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
