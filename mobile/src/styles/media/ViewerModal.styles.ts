import { createStyles } from '../createStyles';
import { GUTTER } from '../theme';

export const useStyles = createStyles(({ colors, insets }) => ({
  viewer: { flex: 1, backgroundColor: colors.viewerBackground },
  close: { position: 'absolute', top: GUTTER + insets.top, right: GUTTER },
}));
