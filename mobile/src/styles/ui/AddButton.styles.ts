import { createStyles } from '../createStyles';
import { CENTERED, GUTTER, RADII } from '../theme';

export const BUTTON_SIZE = 56;

export const useStyles = createStyles(({ colors }) => ({
  button: {
    ...CENTERED,
    position: 'absolute',
    bottom: GUTTER,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.action,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
