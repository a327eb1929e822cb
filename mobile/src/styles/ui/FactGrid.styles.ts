import { createStyles } from '../createStyles';

export const useStyles = createStyles(() => ({
  fact: { flexGrow: 1, flexBasis: '30%', minWidth: 100, paddingHorizontal: 12, paddingVertical: 8 },
}));
