import { createStyles } from '../createStyles';
import { CENTERED, RADII, TOUCH_TARGET } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  button: {
    ...CENTERED,
    flexDirection: 'row',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.pill,
  },
  filled: { backgroundColor: colors.action },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  text: { minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
  grow: { flexGrow: 1, flexShrink: 1 },
}));
