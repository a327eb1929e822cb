import { createStyles } from '../createStyles';

export const useStyles = createStyles(({ colors }) => ({
  image: { backgroundColor: colors.surfaceMuted },
}));
