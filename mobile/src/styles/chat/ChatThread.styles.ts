import { createStyles } from '../createStyles';
import { COLUMN } from '../theme';

export const useStyles = createStyles(() => ({
  thread: { ...COLUMN, flex: 1 },
  hidden: { display: 'none' },
}));
