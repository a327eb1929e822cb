import { createStyles } from '../createStyles';
import { CENTERED } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  initials: { ...CENTERED, backgroundColor: colors.onPrimaryMuted },
}));
