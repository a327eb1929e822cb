import { createStyles } from '../createStyles';

export const MAX_BAR_HEIGHT = 56;

export const useStyles = createStyles(({ colors }) => ({
  bar: {
    alignSelf: 'stretch',
    minHeight: 2,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.outline,
  },
  markedBar: { backgroundColor: colors.accentText },
}));
