import { createStyles } from '../createStyles';
import { CENTERED, GUTTER, TOUCH_TARGET } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  sectionAction: { ...CENTERED, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  announcement: {
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    backgroundColor: colors.surfaceMuted,
  },
  boards: { marginTop: 8, marginBottom: 16 },
  chipRow: { marginHorizontal: -GUTTER },
  chips: { gap: 8, paddingHorizontal: GUTTER },
}));
