import { createStyles } from '../createStyles';
import { CENTERED, RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  badge: {
    ...CENTERED,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentText,
  },
}));
