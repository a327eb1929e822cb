import { createStyles } from '../createStyles';
import { GUTTER, RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  proposal: { paddingVertical: 4 },
  obsolete: { textDecorationLine: 'line-through' },
  banner: {
    marginHorizontal: GUTTER,
    marginVertical: 4,
    paddingLeft: 12,
    paddingVertical: 6,
    borderRadius: RADII.field,
    backgroundColor: colors.successContainer,
  },
}));
