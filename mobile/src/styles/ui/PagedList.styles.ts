import { createStyles } from '../createStyles';
import { COLUMN, GRID_MAX_WIDTH, GUTTER } from '../theme';

export const useStyles = createStyles(() => ({
  container: { ...COLUMN, flex: 1 },
  wide: { maxWidth: GRID_MAX_WIDTH },
  // Cells add the rest of the gutter; the bottom padding clears the "+" button.
  content: { paddingHorizontal: GUTTER - 6, paddingTop: 6, paddingBottom: 88 },
  cell: { padding: 6 },
}));
