import { createStyles } from '../createStyles';
import { TOUCH_TARGET } from '../theme';

export const useStyles = createStyles(() => ({
  content: { paddingBottom: 8 },
  placeholder: { flexGrow: 1, justifyContent: 'center' },
  // Keeps its height without the button, so the last page does not shift the messages.
  header: { minHeight: TOUCH_TARGET },
  day: { paddingTop: 12, paddingBottom: 4 },
}));
