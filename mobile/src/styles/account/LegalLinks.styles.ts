import { createStyles } from '../createStyles';
import { CENTERED, TOUCH_TARGET } from '../theme';

export const useStyles = createStyles(() => ({
  link: { ...CENTERED, minHeight: TOUCH_TARGET, paddingHorizontal: 10 },
}));
