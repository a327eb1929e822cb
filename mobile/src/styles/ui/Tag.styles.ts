import { createStyles } from '../createStyles';
import { RADII } from '../theme';

export const useStyles = createStyles(() => ({
  tag: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADII.pill },
}));
