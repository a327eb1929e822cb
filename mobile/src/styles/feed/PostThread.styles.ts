import { createStyles } from '../createStyles';
import { COLUMN, GUTTER } from '../theme';

export const useStyles = createStyles(() => ({
  thread: { ...COLUMN, flex: 1 },
  content: { padding: GUTTER },
  header: { paddingBottom: 4 },
  comment: { paddingVertical: 8 },
  // The margins take back the height that the touch target adds to one line.
  commentAuthor: { gap: 8, marginVertical: -12, alignSelf: 'flex-start', maxWidth: '100%' },
}));
