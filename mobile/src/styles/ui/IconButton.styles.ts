import { createStyles } from '../createStyles';
import { CENTERED, RADII, TOUCH_TARGET } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  button: { ...CENTERED, width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADII.pill },
  surface: { backgroundColor: colors.surface },
  muted: { backgroundColor: colors.surfaceMuted },
  filled: { backgroundColor: colors.action },
  plain: {},
  badge: { position: 'absolute', top: -4, right: -4 },
}));
