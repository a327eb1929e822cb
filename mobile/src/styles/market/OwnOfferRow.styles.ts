import { createStyles } from '../createStyles';
import { CENTERED } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  photo: { width: 64, height: 64, borderRadius: 10 },
  missingPhoto: { ...CENTERED, backgroundColor: colors.surfaceMuted },
}));
