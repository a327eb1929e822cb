import { createStyles } from '../createStyles';
import { COLUMN, GUTTER } from '../theme';

export const useStyles = createStyles(() => ({
  thread: { ...COLUMN, flex: 1 },
  content: { padding: GUTTER },
  header: { paddingBottom: 4 },
  comment: { paddingVertical: 8 },
}));
