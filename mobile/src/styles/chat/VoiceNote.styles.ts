import { createStyles } from '../createStyles';
import { CENTERED, RADII, TOUCH_TARGET } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  note: { width: 208, marginLeft: -12, marginVertical: -6 },
  button: { ...CENTERED, width: TOUCH_TARGET, height: TOUCH_TARGET },
  track: {
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  fill: { backgroundColor: colors.accentText },
  time: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
