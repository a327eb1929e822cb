import { createStyles } from '../createStyles';
import { CENTERED, GUTTER, RADII, TOUCH_TARGET } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  message: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  ownRow: { flexDirection: 'row-reverse' },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.card,
    cursor: 'auto',
  },
  card: { width: 272, maxWidth: '85%' },
  sent: { borderBottomRightRadius: 4, backgroundColor: colors.primary },
  received: {
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  progress: { marginVertical: 4 },
  menuButton: { ...CENTERED, width: TOUCH_TARGET, height: TOUCH_TARGET },
}));
