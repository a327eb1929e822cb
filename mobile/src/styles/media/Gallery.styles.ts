import { createStyles } from '../createStyles';
import { GUTTER } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  gallery: { width: '100%', backgroundColor: colors.surfaceMuted },
  counter: { position: 'absolute', right: GUTTER, pointerEvents: 'none' },
}));
