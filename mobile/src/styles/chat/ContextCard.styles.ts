import { createStyles } from '../createStyles';
import { CENTERED, GUTTER } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  card: { marginHorizontal: GUTTER, marginTop: 12, marginBottom: 4 },
  photo: { width: 52, height: 52, borderRadius: 10 },
  placeholder: { ...CENTERED, backgroundColor: colors.surfaceMuted },
}));
