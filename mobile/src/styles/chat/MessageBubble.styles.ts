import { createStyles } from '../createStyles';
import { GUTTER, RADII } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  bubble: {
    maxWidth: '80%',
    marginHorizontal: GUTTER,
    marginVertical: 4,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.card,
  },
  sent: { alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: colors.primary },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
