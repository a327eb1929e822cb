import { createStyles } from '../createStyles';
import { CENTERED, FILL, RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  // Three to a row on any phone.
  tile: {
    width: '31.4%',
    maxWidth: 112,
    aspectRatio: 1,
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
  addTile: {
    ...CENTERED,
    gap: 4,
    padding: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  image: FILL,
  coverTag: { position: 'absolute', top: 4, left: 4 },
  overlay: { ...FILL, ...CENTERED, padding: 8, backgroundColor: colors.overlay },
}));
