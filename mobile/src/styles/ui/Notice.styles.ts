import { createStyles } from '../createStyles';
import { RADII, TOUCH_TARGET } from '../theme';

export const useStyles = createStyles(() => ({
  notice: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADII.field },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    marginBottom: -10,
    marginTop: -6,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
