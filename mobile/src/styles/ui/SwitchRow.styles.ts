import { createStyles } from '../createStyles';
import { RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  row: { borderColor: colors.border },
  track: {
    width: 46,
    height: 28,
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.switchTrack,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accentText },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill, backgroundColor: colors.textMuted },
  checkedThumb: { backgroundColor: colors.background },
}));
