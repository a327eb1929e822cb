import { createStyles } from '../createStyles';

export const useStyles = createStyles(() => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingLeft: 14,
    paddingVertical: 12,
  },
}));
