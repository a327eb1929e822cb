import { createStyles } from '../createStyles';
import { GUTTER } from '../theme';

export const useStyles = createStyles(({ insets }) => ({
  pager: { position: 'absolute', bottom: GUTTER + insets.bottom, alignSelf: 'center' },
}));
