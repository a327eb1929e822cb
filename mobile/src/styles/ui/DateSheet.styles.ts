import { createStyles } from '../createStyles';
import { GUTTER } from '../theme';

export const useStyles = createStyles(() => ({
  // The height fits six weeks. Seven days need the whole width of a 320 px screen.
  calendar: { height: 436, marginHorizontal: -GUTTER, marginVertical: -12 },
}));
