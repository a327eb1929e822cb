import { createStyles } from '../createStyles';
import { GRID_MAX_WIDTH } from '../theme';

export const useStyles = createStyles(() => ({
  toolbar: {
    width: '100%',
    maxWidth: GRID_MAX_WIDTH,
    alignSelf: 'center',
    paddingTop: 8,
  },
  accessory: { marginRight: 8 },
}));
