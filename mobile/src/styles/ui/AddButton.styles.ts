import { createStyles } from '../createStyles';
import { CENTERED, GUTTER, RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  button: {
    ...CENTERED,
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: 56,
    height: 56,
    borderRadius: RADII.pill,
    backgroundColor: colors.action,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
