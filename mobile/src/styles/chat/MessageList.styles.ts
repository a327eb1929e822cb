import { createStyles } from '../createStyles';

export const useStyles = createStyles(() => ({
  content: { paddingBottom: 8 },
  placeholder: { flexGrow: 1, justifyContent: 'center' },
  day: { paddingTop: 12, paddingBottom: 4 },
}));
