import { createStyles } from '../createStyles';
import { COLUMN } from '../theme';

export const useStyles = createStyles(() => ({
  filters: { ...COLUMN, paddingTop: 8 },
}));
