import { createStyles } from '../createStyles';
import { CENTERED, RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  container: {
    ...CENTERED,
    flexGrow: 1,
    alignSelf: 'center',
    maxWidth: 400,
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 32,
  },
  icon: {
    ...CENTERED,
    width: 80,
    height: 80,
    marginBottom: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  action: { minWidth: 160, marginTop: 12 },
}));
