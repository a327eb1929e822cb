import { createStyles } from '../createStyles';
import { CENTERED, FILL, GUTTER, RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  strip: { marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER },
  tile: {
    flex: 1,
    gap: 6,
    width: 148,
    marginLeft: 8,
    padding: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  scrim: { ...FILL, backgroundColor: colors.scrim },
  addTile: {
    ...CENTERED,
    gap: 6,
    width: 72,
    padding: 8,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  status: {
    ...CENTERED,
    width: 208,
    marginLeft: 8,
    padding: 16,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
