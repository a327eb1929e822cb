import { createStyles } from '../createStyles';
import { TOUCH_TARGET, TYPOGRAPHY } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
    borderRadius: 22,
    color: colors.text,
    backgroundColor: colors.surfaceMuted,
  },
}));
