import { createStyles } from '../createStyles';
import { CENTERED, COLUMN } from '../theme';

export const useStyles = createStyles(({ colors, insets }) => ({
  bar: {
    paddingBottom: insets.bottom,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { ...COLUMN, flexDirection: 'row' },
  tab: { ...CENTERED, flex: 1, gap: 2, minHeight: 58 },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: 6 },
}));
