import { createStyles } from '../createStyles';
import { RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    paddingLeft: 16,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
