import { createStyles } from '../createStyles';
import { GUTTER } from '../theme';

export const useStyles = createStyles(() => ({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 4 },
}));
