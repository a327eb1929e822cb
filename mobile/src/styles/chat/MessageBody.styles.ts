import { createStyles } from '../createStyles';
import { CENTERED, FILL, RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  // The negative margins narrow the bubble's padding to a thin frame.
  tile: {
    width: 220,
    marginHorizontal: -10,
    marginTop: -4,
    marginBottom: 4,
    borderRadius: RADII.field,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  photo: { ...FILL, backgroundColor: 'transparent' },
  video: { ...CENTERED, gap: 8, minHeight: 132 },
  playIcon: {
    ...CENTERED,
    width: 52,
    height: 52,
    paddingLeft: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.action,
  },
}));
