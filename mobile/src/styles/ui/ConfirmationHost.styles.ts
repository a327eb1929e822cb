import { createStyles } from '../createStyles';
import { CENTERED, RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  backdrop: { ...CENTERED, flex: 1, padding: 24, backgroundColor: colors.scrim },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: 12,
    padding: 20,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
