import { createStyles } from '../createStyles';
import { TOUCH_TARGET } from '../theme';

export const useStyles = createStyles(() => ({
  header: { paddingVertical: 8, paddingLeft: 12, paddingRight: 4 },
  body: {
    justifyContent: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingBottom: 10,
  },
}));
