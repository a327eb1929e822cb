import { createStyles } from '../createStyles';
import { CENTERED, RADII, TOUCH_TARGET } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: RADII.pill,
    outlineOffset: -3,
  },
  chip: {
    ...CENTERED,
    flexDirection: 'row',
    gap: 6,
    minHeight: 38,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
}));
