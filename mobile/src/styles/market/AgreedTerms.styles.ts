import { createStyles } from '../createStyles';
import { GUTTER } from '../theme';

export const useStyles = createStyles(() => ({
  container: { marginHorizontal: GUTTER, marginVertical: 4 },
}));
