import { createStyles } from '../createStyles';
import { COLUMN, GUTTER, TOUCH_TARGET } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  thread: { ...COLUMN, flex: 1 },
  content: { padding: GUTTER },
  header: { paddingBottom: 4 },
  comment: { paddingVertical: 8 },
  timestamp: { flexShrink: 0 },
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingVertical: 11,
    paddingHorizontal: 16,
    borderRadius: 22,
    backgroundColor: colors.surfaceMuted,
  },
}));
