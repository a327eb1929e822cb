import { createStyles } from '../createStyles';
import { CENTERED, FILL, RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  tile: { width: 104, height: 104, borderRadius: RADII.field, overflow: 'hidden' },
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
  coverTag: { position: 'absolute', top: 6, left: 6 },
  overlay: { ...FILL, ...CENTERED, backgroundColor: colors.overlay },
}));
