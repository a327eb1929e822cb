import { createStyles } from '../createStyles';
import { COLUMN, GUTTER } from '../theme';

export const useStyles = createStyles(({ colors, insets }) => ({
  screen: {
    flex: 1,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    backgroundColor: colors.primary,
  },
  // In a wider column, the square photo would push the note out of view.
  column: { ...COLUMN, maxWidth: 440, flex: 1, gap: 12, padding: GUTTER },
  content: { flexGrow: 1, justifyContent: 'center', gap: 20 },
}));
