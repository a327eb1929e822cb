import { createStyles } from '../createStyles';
import { CENTERED, RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  banner: {
    ...CENTERED,
    flexDirection: 'row',
    gap: 6,
    alignSelf: 'center',
    marginTop: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.warningContainer,
  },
}));
