import { createStyles } from '../createStyles';
import { CENTERED, RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  icon: {
    ...CENTERED,
    width: 44,
    height: 44,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  unreadIcon: { backgroundColor: colors.action },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentText,
  },
}));
