import { createStyles } from '../createStyles';
import { GUTTER } from '../theme';

export const useStyles = createStyles(() => ({
  card: { marginHorizontal: GUTTER, marginTop: 12 },
  photo: { width: 52, height: 52, borderRadius: 10 },
}));
