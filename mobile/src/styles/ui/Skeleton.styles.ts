import { createStyles } from '../createStyles';
import { COLUMN, GUTTER, RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  container: { ...COLUMN, gap: 12, padding: GUTTER, overflow: 'hidden', flexShrink: 1 },
  block: { borderRadius: RADII.card, backgroundColor: colors.surfaceMuted },
}));
