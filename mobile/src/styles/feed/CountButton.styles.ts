import { createStyles } from '../createStyles';
import { TOUCH_TARGET } from '../theme';

export const useStyles = createStyles(() => ({
  // The width has room for a count, so the first like does not move the next button.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: 64,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
  },
}));
