import { createStyles } from '../createStyles';
import { COLUMN, GRID_MAX_WIDTH } from '../theme';

export const useStyles = createStyles(() => ({
  sections: { ...COLUMN, maxWidth: GRID_MAX_WIDTH, paddingTop: 8 },
}));
