import { createStyles } from '../createStyles';
import { RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.onPrimary },
}));
