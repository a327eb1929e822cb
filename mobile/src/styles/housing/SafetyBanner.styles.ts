import { createStyles } from '../createStyles';
import { RADII, TOUCH_TARGET } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    gap: 8,
    minHeight: TOUCH_TARGET,
    padding: 12,
    borderRadius: RADII.field,
    backgroundColor: colors.warningContainer,
  },
}));
