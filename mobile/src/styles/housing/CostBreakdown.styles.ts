import { createStyles } from '../createStyles';

export const useStyles = createStyles(({ colors }) => ({
  moveIn: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.border },
}));
