import { createStyles } from '../createStyles';
import { GUTTER, TOUCH_TARGET } from '../theme';

export const useStyles = createStyles(({ insets }) => ({
  // The player's own controls stay clear of the Close button.
  content: {
    flex: 1,
    justifyContent: 'center',
    paddingTop: insets.top + TOUCH_TARGET + 2 * GUTTER,
    paddingBottom: insets.bottom + GUTTER,
  },
  video: { width: '100%', height: '100%' },
}));
