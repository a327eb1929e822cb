import { createStyles } from '../createStyles';
import { TOUCH_TARGET } from '../theme';

export const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH_TARGET },
}));
