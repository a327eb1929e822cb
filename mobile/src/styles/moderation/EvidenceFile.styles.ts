import { createStyles } from '../createStyles';
import { RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  tile: { flexGrow: 1, flexBasis: '40%' },
}));
