import { createStyles } from '../createStyles';
import { RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  photo: { width: '100%', aspectRatio: 1.15 },
  ribbon: {
    position: 'absolute',
    top: 12,
    left: 0,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderTopRightRadius: RADII.pill,
    borderBottomRightRadius: RADII.pill,
    backgroundColor: colors.overlay,
  },
  reservedRibbon: { backgroundColor: colors.highlight },
  favoriteButton: { position: 'absolute', top: 4, right: 4 },
  details: { paddingHorizontal: 12, paddingVertical: 10 },
}));
