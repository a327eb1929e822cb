import { createStyles } from '../createStyles';
import { GRID_MAX_WIDTH } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    width: '100%',
    maxWidth: GRID_MAX_WIDTH,
    alignSelf: 'center',
    paddingTop: 8,
  },
  // The divider is the edge behind which the chips scroll.
  accessory: { marginRight: 8, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
